import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { createStylesHook, RADIUS } from '../theme';
import { Touchable } from '../Touchable';
import { useInputStyles } from './input-styles';

interface RadioOptionProps {
  label: string;
  accessibilityLabel?: string;
  isSelected: boolean;
  isMuted?: boolean;
  onSelect: () => void;
}

export function RadioOption({
  label,
  accessibilityLabel = label,
  isSelected,
  isMuted = false,
  onSelect,
}: RadioOptionProps): ReactElement {
  const inputStyles = useInputStyles();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={[inputStyles.box, inputStyles.padded, isSelected && styles.selectedBox]}
    >
      <View style={[styles.circle, isSelected && styles.selectedCircle]} />
      <Text color={isMuted ? 'textSecondary' : 'text'} style={inputStyles.value}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  selectedBox: { borderColor: colors.primary, backgroundColor: colors.confirmedBackground },
  circle: {
    width: 20,
    height: 20,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.round,
  },
  selectedCircle: { borderWidth: 6, borderColor: colors.primary },
}));
