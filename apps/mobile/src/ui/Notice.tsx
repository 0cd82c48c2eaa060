import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { CircleAlertIcon, type IconComponent } from './icons';
import { Text } from './Text';
import { TextButton, type TextAction } from './TextButton';
import { RADIUS, SPACING, TONE_COLORS, useColors, type Tone } from './theme';

export interface NoticeProps {
  title: string;
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  actions?: TextAction[];
}

export function Notice({
  title,
  message,
  tone = 'warning',
  icon = CircleAlertIcon,
  actions,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} />
      <View style={styles.content}>
        <Text variant="label" color={foreground}>
          {title}
        </Text>
        <Text variant="callout">{message}</Text>
        {actions && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <TextButton key={action.label} {...action} color={foreground} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  content: { flex: 1, gap: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xl, marginTop: SPACING.sm },
});
