import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getDisplayName, getNamedAttendees, getNonAttendingGuests } from '../../domain/attendees';
import { getHouseholdStatus, type Household } from '../../domain/household';
import { formatCount } from '../../domain/text-format';
import { RowGroup } from '../../ui/Card';
import { SplitLine } from '../../ui/layout/SplitLine';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useEvent } from '../session/session-context';
import { formatMealLabel } from '../shared/meal-label';

interface PersonLineProps {
  name: string;
  detail: string;
  isNameMuted?: boolean;
  isDetailMuted?: boolean;
}

function PersonLine({ name, detail, isNameMuted, isDetailMuted }: PersonLineProps): ReactElement {
  return (
    <SplitLine accessible aria-label={`${name}: ${detail}`} style={styles.line}>
      <Text
        variant={isNameMuted ? 'callout' : 'label'}
        color={isNameMuted ? 'textSecondary' : 'text'}
        style={styles.text}
      >
        {name}
      </Text>
      <Text variant="callout" color={isDetailMuted ? 'textSecondary' : 'text'} style={styles.text}>
        {detail}
      </Text>
    </SplitLine>
  );
}

export function PeopleCard({ household }: { household: Household }): ReactElement {
  const { meals } = useEvent();
  const isAwaiting = getHouseholdStatus(household) === 'awaiting';
  const plusOneCount = household.maxParty - household.guests.length;
  return (
    <RowGroup>
      {getNamedAttendees(household, meals).map((attendee, index) => (
        <PersonLine
          key={index}
          name={getDisplayName(attendee)}
          detail={formatMealLabel(attendee.meal)}
          isDetailMuted={attendee.meal.hidden}
        />
      ))}
      {getNonAttendingGuests(household).map((guest) => (
        <PersonLine
          key={guest.id}
          name={guest.name}
          detail={isAwaiting ? 'Invited' : 'Not attending'}
          isNameMuted={!isAwaiting}
          isDetailMuted
        />
      ))}
      {isAwaiting && plusOneCount > 0 && (
        <PersonLine
          name={formatCount(plusOneCount, 'plus-one')}
          detail="Invited"
          isNameMuted
          isDetailMuted
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: SPACING.md },
  text: { flexShrink: 1 },
});
