import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SPACING } from './theme';
import { getTitleVariant } from './typography';

interface PageHeadingProps extends PropsWithChildren {
  eyebrow?: string;
  title: string;
  subtitle?: string;
}

/** `children` are icon buttons beside the title. */
export function PageHeading({
  eyebrow,
  title,
  subtitle,
  children,
}: PageHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      {eyebrow !== undefined && (
        <Text variant="eyebrow" color="textAccent">
          {eyebrow}
        </Text>
      )}
      <View style={styles.titleLine}>
        <Text role="heading" variant={getTitleVariant(title)} style={styles.title}>
          {title}
        </Text>
        {children}
      </View>
      {subtitle !== undefined && (
        <Text variant="callout" color="textSecondary" style={styles.subtitle}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: SPACING.xs },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  subtitle: { marginTop: SPACING.xs },
});
