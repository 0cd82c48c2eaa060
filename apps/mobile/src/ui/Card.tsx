import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, RADIUS, SPACING } from './theme';

export function Card({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded]}>{children}</View>;
}

export function Separator(): ReactElement {
  const styles = useStyles();
  return <View style={styles.separator} />;
}

/** A card with a separator between its children. For a long list, use `CardList`. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  padded: { paddingVertical: SPACING.lg, gap: SPACING.md },
  separator: { height: 1, backgroundColor: colors.border },
}));
