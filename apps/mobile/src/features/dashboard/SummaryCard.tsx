import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { HouseholdStatus } from '../../domain/household';
import { formatNumber, selectPlural } from '../../domain/text-format';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, TONE_COLORS, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useTotals } from '../session/session-context';
import { STATUS_APPEARANCE } from '../shared/status-appearance';
import { ReplyRing } from './ReplyRing';

/** The width of "Confirmed" with its padding. Larger text puts the tiles on separate lines. */
const MIN_TILE_WIDTH = 74;

function StatusTile({ status, count }: { status: HouseholdStatus; count: number }): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { label, tone } = STATUS_APPEARANCE[status];
  const { foreground, background } = TONE_COLORS[tone];
  const unit = selectPlural(count, 'household');
  return (
    <Touchable
      aria-label={`${label}: ${formatNumber(count)} ${unit}`}
      onPress={() => router.navigate({ pathname: '/guests', params: { status } })}
      style={[
        styles.tile,
        { backgroundColor: colors[background], flexBasis: MIN_TILE_WIDTH * fontScale },
      ]}
    >
      <Text variant="headline" color={foreground}>
        {formatNumber(count)}
      </Text>
      <Text variant="captionStrong" color={foreground}>
        {label}
      </Text>
      <Text variant="caption" color={foreground} style={styles.unit}>
        {unit}
      </Text>
    </Touchable>
  );
}

export function SummaryCard(): ReactElement {
  const totals = useTotals();
  const { confirmed, awaiting, declined } = totals.householdCountByStatus;
  const attendeeCount = formatNumber(totals.attendeeCount);
  const attendingText = `${selectPlural(totals.attendeeCount, 'person', 'people')} attending`;
  const invitedText =
    totals.invitedCount === 0
      ? 'nobody invited yet'
      : `of up to ${formatNumber(totals.invitedCount)} invited`;

  return (
    <Card>
      <View style={styles.headline}>
        <View
          accessible
          aria-label={`${attendeeCount} ${attendingText}, ${invitedText}`}
          style={styles.attendance}
        >
          <Text variant={totals.attendeeCount < 1000 ? 'display' : 'title'}>{attendeeCount}</Text>
          <Text variant="label">{attendingText}</Text>
          <Text variant="caption" color="textSecondary">
            {invitedText}
          </Text>
        </View>
        <ReplyRing totals={totals} />
      </View>
      <View style={styles.tiles}>
        <StatusTile status="confirmed" count={confirmed} />
        <StatusTile status="awaiting" count={awaiting} />
        <StatusTile status="declined" count={declined} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', paddingBottom: SPACING.xs },
  attendance: { flex: 1, marginTop: -SPACING.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.tile,
  },
  unit: { fontSize: 12 },
});
