import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getEffectiveReply, getHouseholdStatus, type Household } from '../../domain/household';
import {
  describeAttendance,
  describeLinkState,
  ENTERED_MARK,
} from '../../domain/household-summary';
import { formatDayAndTime, formatDaysAgo } from '../../domain/time-format';
import { Chip } from '../../ui/Chip';
import { Sprig } from '../../ui/Ornament';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { getTitleVariant } from '../../ui/typography';
import { STATUS_APPEARANCE } from '../shared/status-appearance';
import { useCurrentTime } from '../shared/use-current-time';

function describeActivity(household: Household, now: number): string {
  const reply = getEffectiveReply(household);
  if (reply !== null) {
    const answer = reply.attending ? describeAttendance(household, reply) : 'Not attending';
    const origin = reply.source === 'couple' ? ENTERED_MARK : 'updated';
    return `${answer} · ${origin} ${formatDayAndTime(reply.updatedAt, now)}`;
  }
  if (household.lastReminderAt === null) return describeLinkState(household);
  return `${describeLinkState(household)} · reminded ${formatDaysAgo(household.lastReminderAt, now)}`;
}

export function HouseholdHeading({ household }: { household: Household }): ReactElement {
  const now = useCurrentTime();
  return (
    <View style={styles.heading}>
      <Sprig />
      <Text role="heading" variant={getTitleVariant(household.label)} align="center">
        {household.label}
      </Text>
      <View style={styles.chip}>
        <Chip {...STATUS_APPEARANCE[getHouseholdStatus(household)]} />
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {describeActivity(household, now)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, marginTop: -SPACING.md, marginBottom: SPACING.xs },
  chip: { alignSelf: 'center' },
});
