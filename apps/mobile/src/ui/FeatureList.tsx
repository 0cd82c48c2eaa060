import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from './Avatar';
import type { IconComponent } from './icons';
import { Row } from './Row';
import { SPACING } from './theme';

export interface Feature {
  icon: IconComponent;
  title: string;
  text: string;
}

export function FeatureList({ features }: { features: readonly Feature[] }): ReactElement {
  return (
    <View style={styles.list}>
      {features.map(({ icon, title, text }) => (
        <View key={title} accessible style={styles.feature}>
          <Row title={title} subtitle={text} leading={<Avatar content={icon} />} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.lg },
  // Cancels the padding that a Row has for separators.
  feature: { marginVertical: -SPACING.md },
});
