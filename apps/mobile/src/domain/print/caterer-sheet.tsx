/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { formatCalendarDate, LIGHT_COLORS as COLORS, type Meal } from '@rsvp/contract';
import type { VNode } from 'preact';
import type { PrintDocument } from '../../services/printing';
import { getDisplayName, getNamedAttendees } from '../attendees';
import type { WeddingEvent } from '../event';
import { getConfirmedHouseholds, getDietaryText, type Household } from '../household';
import {
  formatCount,
  formatList,
  formatNumber,
  formatPersonCount,
  selectPlural,
} from '../text-format';
import { getLocalDate } from '../time-format';
import { calculateTotals, getMealTally, type Totals } from '../totals';
import { PrintedSprig, renderDocument } from './render-document';

const STYLESHEET = `
  @page { @bottom-center { content: counter(page) ' of ' counter(pages); font: 8pt sans-serif; } }
  header { text-align: center; }
  header > * + * { margin-top: 1.5mm; }
  h1 { font-size: 26pt; }
  h2 { font-size: 16pt; margin: 8mm 0 2mm; break-after: avoid; }
  h3 { font-size: 10pt; }
  .line { display: flex; justify-content: space-between; gap: 6mm; }
  .meal, .household { padding: 2mm 0; border-top: 0.5pt solid ${COLORS.border}; break-inside: avoid; }
  .meal { font-size: 11pt; }
  .total { border-top: 1pt solid ${COLORS.text}; }
  .household { display: flex; gap: 6mm; }
  .household h3 { width: 28%; }
  .attendees { flex: 1; }
  .attendees .line > * { flex: 1; text-align: left; }
  .attendees .line + .line { margin-top: 0.7mm; }
  .dietary {
    margin-top: 1.5mm;
    padding: 1.5mm 3mm;
    border: 0.75pt solid ${COLORS.awaitingText};
    border-left-width: 4pt;
    background: ${COLORS.awaitingBackground};
    white-space: pre-line;
    break-inside: avoid;
  }
`;

interface HouseholdProps {
  household: Household;
  meals: readonly Meal[];
}

function MealTotals({ totals, meals }: { totals: Totals; meals: readonly Meal[] }): VNode {
  return (
    <section>
      <h2>Meal totals</h2>
      {getMealTally(totals, meals).map(({ meal, count }) => (
        <p key={meal.id} class="line meal">
          <bdi>{meal.label}</bdi> <strong>{formatNumber(count)}</strong>
        </p>
      ))}
      <p class="line meal total">
        <strong>Total</strong> <strong>{formatNumber(totals.attendeeCount)}</strong>
      </p>
    </section>
  );
}

function DietaryNote({ household, meals }: HouseholdProps): VNode {
  const names = formatList(getNamedAttendees(household, meals).map(getDisplayName));
  return (
    <div class="dietary">
      <h3 dir="auto">{getDietaryText(household)}</h3>
      <bdi>{household.label}</bdi>
      {names !== household.label && <span class="secondary"> · {names}</span>}
    </div>
  );
}

function HouseholdAttendees({ household, meals }: HouseholdProps): VNode {
  const dietaryText = getDietaryText(household);
  return (
    <div class="household">
      <h3>
        <bdi>{household.label}</bdi>
      </h3>
      <div class="attendees">
        {getNamedAttendees(household, meals).map((attendee, index) => (
          <p key={index} class="line">
            <bdi>{getDisplayName(attendee)}</bdi> <bdi>{attendee.meal.label}</bdi>
          </p>
        ))}
        {dietaryText !== '' && (
          <p class="dietary">
            <strong>Allergy or diet:</strong> <bdi>{dietaryText}</bdi>
          </p>
        )}
      </div>
    </div>
  );
}

function describeHeadcount(totals: Totals, now: number): string {
  const asOfDate = formatCalendarDate(getLocalDate(now));
  const headcount = `${formatPersonCount(totals.attendeeCount)} attending, as of ${asOfDate}.`;
  const awaitingCount = totals.householdCountByStatus.awaiting;
  if (awaitingCount === 0) return headcount;
  const verb = selectPlural(awaitingCount, 'has', 'have');
  return `${headcount} ${formatCount(awaitingCount, 'household')} ${verb} not replied yet.`;
}

/** Lists the confirmed `households` in the given order. Notes to the couple are left out. */
export function createCatererSheet(
  event: WeddingEvent,
  households: readonly Household[],
  now: number,
): PrintDocument {
  const totals = calculateTotals(households);
  const confirmedHouseholds = getConfirmedHouseholds(households);
  const dietaryHouseholds = confirmedHouseholds.filter(
    (household) => getDietaryText(household) !== '',
  );
  const body = (
    <main>
      <header>
        <PrintedSprig />
        <p class="eyebrow">Caterer’s sheet</p>
        <h1 dir="auto">{event.name}</h1>
        <p>{[formatCalendarDate(event.date), event.venue].filter(Boolean).join(' · ')}</p>
        <p class="secondary">{describeHeadcount(totals, now)}</p>
      </header>
      <MealTotals totals={totals} meals={event.meals} />
      <h2>Allergies and diets</h2>
      {dietaryHouseholds.length === 0 && <p class="secondary">None reported.</p>}
      {dietaryHouseholds.map((household) => (
        <DietaryNote key={household.id} household={household} meals={event.meals} />
      ))}
      <h2>Guests by household</h2>
      {confirmedHouseholds.map((household) => (
        <HouseholdAttendees key={household.id} household={household} meals={event.meals} />
      ))}
    </main>
  );
  return {
    fileName: 'caterer-sheet.pdf',
    html: renderDocument(`Caterer’s sheet: ${event.name}`, STYLESHEET, body),
  };
}
