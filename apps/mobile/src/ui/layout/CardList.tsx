import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Separator } from '../Card';
import { createStylesHook, RADIUS, SPACING } from '../theme';

const ESTIMATED_ROW_HEIGHT = 69;

interface CardListProps<Item> {
  items: readonly Item[];
  /** Runs for every mounted row whenever the list renders, so a costly row should be memoized. */
  renderRow: (item: Item) => ReactNode;
  /** Scrolls with the rows. */
  header?: ReactNode;
}

/** A virtualized list whose rows form one card. */
export function CardList<Item extends { id: string }>({
  items,
  renderRow,
  header,
}: CardListProps<Item>): ReactElement {
  const styles = useStyles();

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const isFirst = index === 0;
    const isLast = index === items.length - 1;
    return (
      <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
        {!isFirst && <Separator />}
        {renderRow(item)}
      </View>
    );
  }

  return (
    <LegendList
      data={items}
      keyExtractor={getItemId}
      renderItem={renderItem}
      extraData={renderItem}
      recycleItems
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

function getItemId(item: { id: string }): string {
  return item.id;
}

const useStyles = createStylesHook((colors) => ({
  list: { flex: 1 },
  content: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.screen },
  header: { gap: SPACING.md, paddingVertical: SPACING.md },
  row: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
