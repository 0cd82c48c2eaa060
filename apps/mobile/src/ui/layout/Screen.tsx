import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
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
      {/* A stack screen ends at the window's bottom edge, so the difference in height is the
          distance to its top: the header, and on iOS the gap above a modal sheet. Android needs
          `padding` too, because edge-to-edge mode disables adjustResize. */}
      <KeyboardAvoidingView
        enabled={navigationBar !== 'tabBar'}
        behavior="padding"
        keyboardVerticalOffset={windowHeight - screenHeight}
        style={styles.body}
      >
        {children}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.md },
}));
