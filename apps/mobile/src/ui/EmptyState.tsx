import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hero, type HeroProps } from './Hero';
import { SPACING } from './theme';

/** Fills the rest of a `ScrollBody`. `children` are the actions that lead on. */
export function EmptyState({ children, ...heroProps }: PropsWithChildren<HeroProps>): ReactElement {
  return (
    <View style={styles.emptyState}>
      <Hero {...heroProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyState: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingBottom: SPACING.xxl,
  },
});
