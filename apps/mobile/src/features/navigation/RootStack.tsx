import { DefaultTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import { memo, useMemo, type ReactElement } from 'react';
import { SPACING, useColors, useIsDarkMode } from '../../ui/theme';
import { useHasEvent } from '../session/session-context';
import { BACK_BUTTON_OPTIONS, createModalOptions } from './header-options';

const SCREEN_OPTIONS = {
  ...BACK_BUTTON_OPTIONS,
  title: '',
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerTitleStyle: { fontSize: 17, fontWeight: '600' },
  headerLeftContainerStyle: { paddingStart: SPACING.screen },
  headerRightContainerStyle: { paddingEnd: SPACING.screen },
} as const;

const NO_HEADER = { headerShown: false };

function useNavigationTheme(): Theme {
  const colors = useColors();
  const isDarkMode = useIsDarkMode();
  return useMemo(() => {
    const { primary, background, text, border } = colors;
    return {
      ...DefaultTheme,
      dark: isDarkMode,
      colors: { primary, background, text, border, card: background, notification: primary },
    };
  }, [colors, isDarkMode]);
}

/** Creating, restoring or deleting the event switches between the two groups of screens. */
export const RootStack = memo(function RootStack(): ReactElement {
  const hasEvent = useHasEvent();
  const theme = useNavigationTheme();
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={SCREEN_OPTIONS}>
        <Stack.Protected guard={!hasEvent}>
          <Stack.Screen name="welcome" options={NO_HEADER} />
          <Stack.Screen name="create-event" />
          <Stack.Screen name="restore" />
        </Stack.Protected>
        <Stack.Protected guard={hasEvent}>
          <Stack.Screen name="(tabs)" options={NO_HEADER} />
          <Stack.Screen name="households/[householdId]/index" />
          <Stack.Screen
            name="households/[householdId]/edit"
            options={createModalOptions('Edit household')}
          />
          <Stack.Screen
            name="households/[householdId]/reply"
            options={createModalOptions('Their reply')}
          />
          <Stack.Screen
            name="households/[householdId]/qr-code"
            options={createModalOptions('QR code')}
          />
          <Stack.Screen name="households/new" options={createModalOptions('New household')} />
          <Stack.Screen name="import" options={createModalOptions('Import')} />
          <Stack.Screen name="edit-event" options={createModalOptions('Edit event')} />
          <Stack.Screen name="messages/invitation" options={createModalOptions('Invitation')} />
          <Stack.Screen name="messages/reminder" options={createModalOptions('Reminder')} />
          <Stack.Screen name="unlock" options={createModalOptions('')} />
          <Stack.Screen name="send-invitations" />
          <Stack.Screen name="qr-cards" />
          <Stack.Screen name="replies" />
          <Stack.Screen name="allergies" />
          <Stack.Screen name="notes" />
          <Stack.Screen name="meals/[mealId]" />
          <Stack.Screen name="export" options={{ title: 'Export' }} />
          <Stack.Screen name="backup" />
          <Stack.Screen name="restore-access" />
          <Stack.Screen name="privacy" />
        </Stack.Protected>
        <Stack.Screen name="+not-found" options={NO_HEADER} />
      </Stack>
    </ThemeProvider>
  );
});
