import type { Meal } from '@rsvp/contract';
import type { ReactElement } from 'react';
import { findMeal, getDisplayName, getNamedAttendees } from '../../domain/attendees';
import { getDietaryText, type Household } from '../../domain/household';
import { formatList, formatPersonCount } from '../../domain/text-format';
import { getMealCount } from '../../domain/totals';
import type { ChipProps } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { UtensilsIcon, WheatOffIcon } from '../../ui/icons';
import { CardList } from '../../ui/layout/CardList';
import { Screen } from '../../ui/layout/Screen';
import { PageHeading } from '../../ui/PageHeading';
import { useEvent, useHouseholds, useTotals } from '../session/session-context';
import { HouseholdRow } from '../shared/HouseholdRow';
import { formatMealLabel } from '../shared/meal-label';

const DIETARY_CHIP: ChipProps = { label: 'Diet', tone: 'warning', icon: WheatOffIcon };

function getNamesWithMeal(household: Household, meal: Meal): string[] {
  return getNamedAttendees(household, [meal])
    .filter((attendee) => attendee.meal.id === meal.id)
    .map(getDisplayName);
}

export function MealScreen({ mealId }: { mealId: string }): ReactElement {
  const meal = findMeal(useEvent().meals, mealId);
  const personCount = getMealCount(useTotals(), mealId);
  const households = useHouseholds().filter(
    (household) => getNamesWithMeal(household, meal).length > 0,
  );
  const subtitle = personCount > 0 ? `Chosen by ${formatPersonCount(personCount)}` : undefined;

  return (
    <Screen>
      <CardList
        items={households}
        renderRow={(household) => (
          <HouseholdRow
            household={household}
            subtitle={formatList(getNamesWithMeal(household, meal))}
            chip={getDietaryText(household) === '' ? undefined : DIETARY_CHIP}
          />
        )}
        header={<PageHeading title={formatMealLabel(meal)} subtitle={subtitle} />}
        emptyState={
          <EmptyState
            icon={UtensilsIcon}
            title="Not chosen yet"
            message="Guests who choose this meal appear here."
          />
        }
      />
    </Screen>
  );
}
