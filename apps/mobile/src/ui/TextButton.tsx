import type { ColorName } from '@rsvp/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { SPACING, TOUCH_TARGET_SIZE } from './theme';
import { Touchable } from './Touchable';

export interface TextAction {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

interface TextButtonProps extends TextAction {
  color?: ColorName;
}

/** An action at the end of a line of text. Its touch target overlaps the space around that line. */
export function TextButton({
  label,
  accessibilityLabel = label,
  onPress,
  color = 'primary',
}: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      <Text variant="label" color={color} align="right">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    paddingVertical: SPACING.md,
    marginVertical: -SPACING.md,
  },
});
