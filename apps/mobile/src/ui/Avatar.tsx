import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { Text } from './Text';
import { RADIUS, TONE_COLORS, useColors, type Tone } from './theme';

interface AvatarProps {
  /** An initial or an icon. */
  content: string | IconComponent;
  tone?: Tone;
}

export function Avatar({ content, tone = 'neutral' }: AvatarProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors[background] }]}>
      {typeof content === 'string' ? (
        <Text variant="heading" color={foreground} allowFontScaling={false}>
          {content}
        </Text>
      ) : (
        <Icon icon={content} color={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 44,
    aspectRatio: 1,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
