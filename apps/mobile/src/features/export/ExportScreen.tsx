import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber, selectPlural } from '../../domain/text-format';
import { ActionRow } from '../../ui/ActionRow';
import { Button } from '../../ui/Button';
import { Card, RowGroup } from '../../ui/Card';
import { ChefHatIcon, KeyRoundIcon, QrCodeIcon, ShareIcon } from '../../ui/icons';
import { Screen } from '../../ui/layout/Screen';
import { ScrollBody } from '../../ui/layout/ScrollBody';
import { Sprig } from '../../ui/Ornament';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { SyncBanner } from '../event-status/SyncBanner';
import { useIsUnlocked, useSyncStatus, useTotals } from '../session/session-context';
import { useExports } from './use-exports';

function Figure({ count, unit }: { count: number; unit: string }): ReactElement {
  return (
    <View accessible aria-label={`${formatNumber(count)} ${unit}`}>
      <Text variant="display" align="center" style={styles.count}>
        {formatNumber(count)}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {unit}
      </Text>
    </View>
  );
}

export function ExportScreen(): ReactElement {
  const { seatingAction, catererAction } = useExports();
  const { attendeeCount, householdCountByStatus } = useTotals();
  const isUnlocked = useIsUnlocked();
  const isOutOfSync = useSyncStatus().failure !== null;
  const householdCount = householdCountByStatus.confirmed;

  return (
    <Screen>
      <ScrollBody>
        {isOutOfSync && <SyncBanner />}
        <Card>
          <Sprig />
          <Text role="heading" variant="headline" align="center">
            Export to seating
          </Text>
          <View style={styles.figures}>
            <Figure count={householdCount} unit={selectPlural(householdCount, 'household')} />
            <Figure count={attendeeCount} unit={selectPlural(attendeeCount, 'person', 'people')} />
          </View>
          <Text variant="callout" color="textSecondary" align="center">
            {householdCount === 0
              ? 'Once guests confirm, you can send them to your seating planner from here.'
              : 'Export again whenever a late reply arrives. Seats you’ve already planned stay put.'}
          </Text>
          <Button
            label={isUnlocked ? 'Share seating file' : 'Unlock to export'}
            icon={isUnlocked ? ShareIcon : KeyRoundIcon}
            isDisabled={householdCount === 0}
            isBusy={seatingAction.isRunning}
            onPress={seatingAction.run}
          />
        </Card>
        <SectionLabel text="Other formats" />
        <RowGroup>
          <ActionRow
            icon={ChefHatIcon}
            tone="neutral"
            kind="command"
            title="Caterer’s sheet"
            subtitle={`Meal totals, names and allergies, as a PDF${isUnlocked ? '' : '. Part of the unlock'}`}
            isBusy={catererAction.isRunning}
            onPress={catererAction.run}
          />
          <ActionRow
            icon={QrCodeIcon}
            tone="neutral"
            title="QR cards"
            subtitle="To tuck into paper invitations"
            onPress={() => router.navigate('/qr-cards')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xxl,
  },
  count: { fontSize: 52, lineHeight: 56 },
});
