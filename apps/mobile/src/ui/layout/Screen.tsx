import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, SPACING } from '../theme';

interface ScreenProps extends PropsWithChildren {
  /** The navigator's bar. It covers the safe area of its own edge. */
  navigationBar?: 'header' | 'tabBar' | 'none';
  /** Stays visible below the body and above the keyboard. */
  footer?: ReactNode;
}

/** Handles safe areas and the keyboard around a `ScrollBody` or a `CardList`. */
export function Screen({ navigationBar = 'header', footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useSafeAreaFrame().height;
  const [screenHeight, setScreenHeight] = useState(windowHeight);
  const safeAreaPadding = {
    paddingTop: navigationBar === 'header' ? 0 : insets.top,
    paddingBottom: navigationBar === 'tabBar' ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View
      style={[styles.screen, safeAreaPadding]}
      onLayout={(event) => setScreenHeight(event.nativeEvent.layout.height)}
    >
      {/* A screen with a header ends at the window's bottom edge, so the difference in height is the
          distance to its top: the header, and on iOS the gap above a modal sheet. Android needs
          `padding` too, because edge-to-edge mode disables adjustResize. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={navigationBar === 'header' ? windowHeight - screenHeight : 0}
        style={styles.body}
      >
        {children}
        {footer ? (
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            style={styles.footer}
            contentContainerStyle={styles.footerContent}
          >
            {footer}
          </ScrollView>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  // The footer scrolls only where very large text would leave no room for the body.
  footer: { flexGrow: 0, flexShrink: 0, maxHeight: '60%' },
  footerContent: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.md,
  },
}));
