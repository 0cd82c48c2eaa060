import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { Text } from './Text';
import { RADIUS, SPACING, TONE_COLORS, useColors, type Tone } from './theme';

export interface ChipProps {
  label: string;
  tone: Tone;
  icon?: IconComponent;
}

export function Chip({ label, tone, icon }: ChipProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={foreground} size={14} />}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
  },
  label: { fontSize: 12 },
});
