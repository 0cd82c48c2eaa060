import type { ColorName } from '@rsvp/contract';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { Text } from './Text';
import { CONTROL_HEIGHT, SPACING, TOUCH_TARGET_SIZE, useColors } from './theme';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'surfaceMuted' },
  plain: { foreground: 'primary' },
  destructive: { foreground: 'declinedText' },
};

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers where several buttons share one. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconComponent;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = VARIANT_COLORS[variant];
  const backgroundColor = background && colors[background];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
    >
      <View style={[styles.content, isBusy && styles.invisible]}>
        {icon && <Icon icon={icon} color={foreground} size={isCompact ? 18 : 20} />}
        <Text
          variant={isCompact ? 'label' : 'bodyStrong'}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isBusy && <ActivityIndicator color={colors[foreground]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: CONTROL_HEIGHT / 2,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  invisible: { opacity: 0 },
  label: { flexShrink: 1 },
});
