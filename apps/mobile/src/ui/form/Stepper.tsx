import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { IconButton } from '../IconButton';
import { MinusIcon, PlusIcon } from '../icons';
import { Text } from '../Text';

interface StepperProps {
  /** In lower case, to follow "Increase" and "Decrease". */
  valueName: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
}

export function Stepper({
  valueName,
  value,
  minimum,
  maximum,
  onChange,
}: StepperProps): ReactElement {
  function changeValue(nextValue: number): void {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(String(nextValue));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={MinusIcon}
        accessibilityLabel={`Decrease ${valueName}`}
        isDisabled={value <= minimum}
        onPress={() => changeValue(value - 1)}
      />
      <Text
        aria-label={`${valueName}: ${value}`}
        variant="headline"
        align="center"
        style={styles.value}
      >
        {value}
      </Text>
      <IconButton
        icon={PlusIcon}
        accessibilityLabel={`Increase ${valueName}`}
        isDisabled={value >= maximum}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 40 },
});
