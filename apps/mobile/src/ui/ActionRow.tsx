import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Avatar } from './Avatar';
import { Icon } from './Icon';
import { ChevronRightIcon, type IconComponent } from './icons';
import { Row } from './Row';
import { useColors, type Tone } from './theme';
import { Touchable } from './Touchable';

interface ActionRowProps {
  icon: IconComponent;
  title: string;
  subtitle?: string;
  onPress: () => void;
  /** Emphasises the row: the icon stands in a circle of this tone. */
  tone?: Tone;
  /** `navigation` opens another screen and shows a chevron. */
  kind?: 'navigation' | 'command' | 'destructive';
  isBusy?: boolean;
}

export function ActionRow({
  icon,
  title,
  subtitle,
  onPress,
  tone,
  kind = 'navigation',
  isBusy = false,
}: ActionRowProps): ReactElement {
  const colors = useColors();
  const color = kind === 'destructive' ? 'declinedText' : 'text';
  const chevron = kind === 'navigation' && <Icon icon={ChevronRightIcon} size={18} />;
  return (
    // Without a label of its own, TalkBack keeps reading a row as "busy" once it has been.
    <Touchable
      aria-label={[title, subtitle].filter(Boolean).join(', ')}
      aria-busy={isBusy}
      onPress={() => onPress()}
    >
      <Row
        title={title}
        titleVariant={tone ? 'label' : 'body'}
        titleColor={color}
        subtitle={subtitle}
        leading={tone ? <Avatar content={icon} tone={tone} /> : <Icon icon={icon} color={color} />}
        accessory={isBusy ? <ActivityIndicator color={colors.primary} /> : chevron}
      />
    </Touchable>
  );
}
