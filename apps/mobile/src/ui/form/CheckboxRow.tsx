import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { CheckIcon } from '../icons';
import { Row } from '../Row';
import { createStylesHook } from '../theme';
import { Touchable } from '../Touchable';

interface CheckboxRowProps {
  title: string;
  subtitle?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({
  title,
  subtitle,
  isChecked,
  onChange,
}: CheckboxRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={() => onChange(!isChecked)}>
      <Row
        title={title}
        subtitle={subtitle}
        leading={
          <View style={[styles.box, isChecked && styles.checkedBox]}>
            {isChecked && <Icon icon={CheckIcon} color="onPrimary" size={16} />}
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: 8,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
