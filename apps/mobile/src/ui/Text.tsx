import type { ColorName } from '@rsvp/contract';
import type { ReactElement } from 'react';
import { PixelRatio, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useColors } from './theme';
import { TEXT_STYLES, type TextVariant } from './typography';

/** The system text size scales text up to this size. A larger word would not fit a small phone. */
const MAX_SCALED_FONT_SIZE = 48;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align = 'left',
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const variantStyle = TEXT_STYLES[variant];
  // Android applies maxFontSizeMultiplier to the font size but not to the line height.
  const maxScale = Math.max(1, MAX_SCALED_FONT_SIZE / variantStyle.fontSize);
  const isCapped = props.allowFontScaling !== false && PixelRatio.getFontScale() > maxScale;
  const cappedStyle = isCapped && {
    fontSize: variantStyle.fontSize * maxScale,
    lineHeight: variantStyle.lineHeight * maxScale,
  };
  return (
    <NativeText
      allowFontScaling={!isCapped}
      style={[variantStyle, cappedStyle, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
