import { LIGHT_COLORS } from '@rsvp/contract';
import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { Row } from '../Row';
import { useColors } from '../theme';

interface SwitchRowProps {
  title: string;
  subtitle: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Row
      title={title}
      subtitle={subtitle}
      accessory={
        <Switch
          accessibilityLabel={title}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: colors.confirmedChart, false: colors.inputBorder }}
          ios_backgroundColor={colors.inputBorder}
          thumbColor={LIGHT_COLORS.surface}
        />
      }
    />
  );
}
