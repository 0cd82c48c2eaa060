import { DARK_COLORS, LIGHT_COLORS, type ColorName, type Colors } from '@rsvp/contract';
import { StyleSheet, useColorScheme } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;
export const RADIUS = { input: 12, tile: 16, card: 20, round: 999 } as const;
export const TOUCH_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 52;

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'primary', background: 'surfaceMuted' },
  success: { foreground: 'confirmedText', background: 'confirmedBackground' },
  warning: { foreground: 'awaitingText', background: 'awaitingBackground' },
  danger: { foreground: 'declinedText', background: 'declinedBackground' },
};

export function useIsDarkMode(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDarkMode() ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds the styles once for each colour scheme, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useIsDarkMode() ? darkStyles : lightStyles;
  };
}
