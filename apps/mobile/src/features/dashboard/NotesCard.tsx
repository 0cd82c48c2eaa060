import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { formatCount } from '../../domain/text-format';
import { ActionRow } from '../../ui/ActionRow';
import { RowGroup } from '../../ui/Card';
import { MessageSquareHeartIcon, WheatOffIcon } from '../../ui/icons';
import { useTotals } from '../session/session-context';

function describeNoteCount(householdCount: number): string {
  return householdCount === 0 ? 'None so far' : `From ${formatCount(householdCount, 'household')}`;
}

export function NotesCard(): ReactElement {
  const { dietaryHouseholdCount, noteCount } = useTotals();
  return (
    <RowGroup>
      <ActionRow
        icon={WheatOffIcon}
        tone="warning"
        title="Allergies and diets"
        subtitle={describeNoteCount(dietaryHouseholdCount)}
        onPress={() => router.navigate('/allergies')}
      />
      <ActionRow
        icon={MessageSquareHeartIcon}
        tone="neutral"
        title="Notes to you"
        subtitle={describeNoteCount(noteCount)}
        onPress={() => router.navigate('/notes')}
      />
    </RowGroup>
  );
}
