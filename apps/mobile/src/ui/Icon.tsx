import type { ColorName } from '@rsvp/contract';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { IconComponent } from './icons';
import { useColors } from './theme';

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={1.8} />
    </View>
  );
});
