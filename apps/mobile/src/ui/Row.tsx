import type { ColorName } from '@rsvp/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from './Text';
import { CONTROL_HEIGHT, SPACING } from './theme';
import type { TextVariant } from './typography';

/** Returns the width below which `trailing` wraps under the title, at the default text size. */
function getMinTitleWidth(title: string): number {
  return title.length > 28 ? 160 : 104;
}

interface RowProps {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  /** Wide content, such as a chip or a button. */
  trailing?: ReactNode;
  /** Narrow content that stays at the end of the row, such as a chevron. */
  accessory?: ReactNode;
}

export function Row({
  title,
  titleVariant = 'label',
  titleColor,
  subtitle,
  leading,
  trailing,
  accessory,
}: RowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.content}>
        <View style={[styles.texts, { flexBasis: getMinTitleWidth(title) * fontScale }]}>
          <Text variant={titleVariant} color={titleColor}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
