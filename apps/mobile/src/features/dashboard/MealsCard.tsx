import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatNumber } from '../../domain/text-format';
import { getMealTally, type MealCount } from '../../domain/totals';
import { Card } from '../../ui/Card';
import { useAnimatedNumber } from '../../ui/motion';
import { Text } from '../../ui/Text';
import { createStylesHook, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useEvent, useTotals } from '../session/session-context';
import { formatMealLabel } from '../shared/meal-label';

function MealBar({
  meal,
  count,
  highestCount,
}: MealCount & { highestCount: number }): ReactElement {
  const styles = useStyles();
  const widthPercentage = useAnimatedNumber((count / highestCount) * 100);
  return (
    <Touchable
      aria-label={`${formatMealLabel(meal)}: ${formatNumber(count)}`}
      accessibilityHint="Shows who chose this meal"
      onPress={() => router.navigate(`/meals/${meal.id}`)}
      style={styles.meal}
    >
      <View style={styles.labelLine}>
        <Text variant="callout" color={meal.hidden ? 'textSecondary' : 'text'} style={styles.label}>
          {formatMealLabel(meal)}
        </Text>
        <Text variant="label">{formatNumber(count)}</Text>
      </View>
      <View style={styles.track}>
        <View
          style={[styles.bar, meal.hidden && styles.hiddenBar, { width: `${widthPercentage}%` }]}
        />
      </View>
    </Touchable>
  );
}

export function MealsCard(): ReactElement {
  const tally = getMealTally(useTotals(), useEvent().meals);
  const highestCount = Math.max(1, ...tally.map(({ count }) => count));
  return (
    <Card>
      <View>
        <Text role="heading" variant="heading">
          Meals
        </Text>
        {tally.map((entry) => (
          <MealBar key={entry.meal.id} {...entry} highestCount={highestCount} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  meal: { minHeight: TOUCH_TARGET_SIZE, gap: SPACING.xs, paddingTop: SPACING.sm },
  labelLine: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  label: { flex: 1 },
  track: { height: 6, borderRadius: RADIUS.round, backgroundColor: colors.surfaceMuted },
  bar: { flex: 1, borderRadius: RADIUS.round, backgroundColor: colors.ornamentPrimary },
  hiddenBar: { opacity: 0.45 },
}));
