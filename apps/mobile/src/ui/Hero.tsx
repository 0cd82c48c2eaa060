import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { Wreath } from './Ornament';
import { Text } from './Text';
import { SPACING } from './theme';
import type { TextVariant } from './typography';
import { useIsShortWindow } from './use-is-short-window';

export interface HeroProps {
  icon: IconComponent;
  title: string;
  titleVariant?: TextVariant;
  message: string;
}

/** An icon in the wreath, above a centred title and message. */
export function Hero({ icon, title, titleVariant = 'headline', message }: HeroProps): ReactElement {
  const wreathWidth = useIsShortWindow() ? 100 : 168;
  return (
    <View style={styles.hero}>
      <Wreath width={wreathWidth}>
        <Icon icon={icon} color="primary" size={wreathWidth / 4} />
      </Wreath>
      <Text role="heading" variant={titleVariant} align="center">
        {title}
      </Text>
      <Text variant="callout" color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.sm, paddingBottom: SPACING.md },
});
