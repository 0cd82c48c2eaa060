import { CormorantGaramond_500Medium_Italic } from '@expo-google-fonts/cormorant-garamond/500Medium_Italic';
import { CormorantGaramond_600SemiBold } from '@expo-google-fonts/cormorant-garamond/600SemiBold';
import type { TextStyle } from 'react-native';

/** expo-font registers each file under its key, which is the family name on both platforms. */
export const FONT_SOURCES = { CormorantGaramond_600SemiBold, CormorantGaramond_500Medium_Italic };

// Android falls back to the system font if a loaded family gets a fontWeight or a fontStyle.
const SERIF: TextStyle = {
  fontFamily: 'CormorantGaramond_600SemiBold',
  fontVariant: ['lining-nums'],
};
const SERIF_ITALIC: TextStyle = { ...SERIF, fontFamily: 'CormorantGaramond_500Medium_Italic' };

export const TEXT_STYLES = {
  display: { ...SERIF, fontSize: 64, lineHeight: 72 },
  title: { ...SERIF, fontSize: 38, lineHeight: 44 },
  headline: { ...SERIF, fontSize: 30, lineHeight: 36 },
  heading: { ...SERIF, fontSize: 24, lineHeight: 30 },
  monogram: { ...SERIF_ITALIC, fontSize: 48, lineHeight: 60 },
  quote: { ...SERIF_ITALIC, fontSize: 22, lineHeight: 28 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  callout: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  eyebrow: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Returns a smaller variant for a longer title, so that a user's name fits in a few lines. */
export function getTitleVariant(title: string): TextVariant {
  if (title.length > 40) return 'heading';
  return title.length > 20 ? 'headline' : 'title';
}
