import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Separator } from '../Card';
import { createStylesHook, RADIUS, SPACING } from '../theme';
import { ScrollBody } from './ScrollBody';

const ESTIMATED_ROW_HEIGHT = 69;

interface CardListProps<Item> {
  items: readonly Item[];
  /** Runs for every mounted row whenever the list renders, so a costly row should be memoized. */
  renderRow: (item: Item) => ReactNode;
  /** Scrolls with the rows. */
  header?: ReactNode;
  /** Stands below the header while `items` is empty. */
  emptyState?: ReactNode;
  /** Identifies the search or filter behind `items`. A change scrolls to the top. */
  filterKey?: string;
}

/** A virtualized list whose rows form one card. */
export function CardList<Item extends { id: string }>({
  items,
  renderRow,
  header,
  emptyState,
  filterKey,
}: CardListProps<Item>): ReactElement {
  const styles = useStyles();
  const listRef = useRef<LegendListRef>(null);

  useEffect(() => {
    const list = listRef.current;
    if (list?.getState().scroll) void list.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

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

  if (items.length === 0) {
    return (
      <ScrollBody>
        {header}
        {emptyState}
      </ScrollBody>
    );
  }
  return (
    <LegendList
      ref={listRef}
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
  content: { paddingBottom: SPACING.screen },
  header: { gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.md },
  row: {
    marginHorizontal: SPACING.screen,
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
