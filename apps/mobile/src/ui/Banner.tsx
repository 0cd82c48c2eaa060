import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { CircleAlertIcon, type IconComponent } from './icons';
import { SplitLine } from './layout/SplitLine';
import { Text } from './Text';
import { TextButton, type TextAction } from './TextButton';
import { RADIUS, SPACING, TONE_COLORS, TOUCH_TARGET_SIZE, useColors, type Tone } from './theme';
import { useAnnouncement } from './use-announcement';

export interface BannerProps {
  text: string;
  tone: Tone;
  icon?: IconComponent;
  trailingText?: string;
  action?: TextAction;
  /** Set for the outcome of something that the user just did. */
  isAnnounced?: boolean;
}

/** A one-line status. For a title with an explanation, use `Notice`. */
export function Banner({
  text,
  tone,
  icon = CircleAlertIcon,
  trailingText,
  action,
  isAnnounced = false,
}: BannerProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  useAnnouncement(isAnnounced ? text : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={16} />
      <SplitLine style={styles.texts}>
        <Text variant="caption" color={foreground} style={styles.text}>
          {text}
        </Text>
        {trailingText !== undefined && (
          <Text variant="caption" color={foreground} style={styles.text}>
            {trailingText}
          </Text>
        )}
      </SplitLine>
      {action && <TextButton {...action} color={foreground} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.tile,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    gap: SPACING.sm,
  },
  texts: { flex: 1 },
  text: { flexShrink: 1, fontWeight: '500' },
});
