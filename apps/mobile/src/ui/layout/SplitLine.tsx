import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../theme';

/** Puts its children at both ends of a line, or on two lines where they do not fit. */
export function SplitLine({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.line, style]} {...props} />;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
