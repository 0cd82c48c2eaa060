import type { ColorName } from '@rsvp/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { RADIUS, TOUCH_TARGET_SIZE, useColors } from './theme';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'plain';

const VARIANT_COLORS: Record<Variant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'surfaceMuted' },
  plain: { foreground: 'textSecondary' },
};

interface IconButtonProps {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: Variant;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'secondary',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: background && colors[background] }]}
    >
      <Icon icon={icon} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
