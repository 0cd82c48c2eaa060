import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { STATUS_FILTERS, type StatusFilter } from '../../domain/household-search';
import { formatNumber } from '../../domain/text-format';
import { Text } from '../../ui/Text';
import { createStylesHook, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useHouseholds, useTotals } from '../session/session-context';
import { STATUS_APPEARANCE } from '../shared/status-appearance';

interface StatusFilterBarProps {
  selectedFilter: StatusFilter;
  onSelect: (filter: StatusFilter) => void;
}

export function StatusFilterBar({ selectedFilter, onSelect }: StatusFilterBarProps): ReactElement {
  const styles = useStyles();
  const counts = { all: useHouseholds().length, ...useTotals().householdCountByStatus };
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {STATUS_FILTERS.map((filter) => {
        const isSelected = filter === selectedFilter;
        const label = filter === 'all' ? 'All' : STATUS_APPEARANCE[filter].label;
        return (
          <Touchable
            key={filter}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(filter)}
            style={styles.touchTarget}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Text
                variant="caption"
                color={isSelected ? 'onPrimary' : 'text'}
                style={styles.label}
              >
                {label} {formatNumber(counts[filter])}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { flexGrow: 0, flexShrink: 0, marginVertical: SPACING.sm },
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.screen },
  touchTarget: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  pill: {
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.surfaceMuted,
  },
  selectedPill: { backgroundColor: colors.primary },
  label: { fontWeight: '500' },
}));
