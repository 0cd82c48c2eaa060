import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getReminderRecipients } from '../../domain/recipients';
import { formatNumber } from '../../domain/text-format';
import { Button } from '../../ui/Button';
import { BellIcon, ShareIcon } from '../../ui/icons';
import { SPACING } from '../../ui/theme';
import { useEvent, useHouseholds } from '../session/session-context';

export function DashboardActions(): ReactElement {
  const event = useEvent();
  const reminderCount = getReminderRecipients(useHouseholds()).length;
  const hasRemindersToSend = reminderCount > 0 && event.listOpen;
  return (
    <View style={styles.actions}>
      <Button
        label={hasRemindersToSend ? `Remind ${formatNumber(reminderCount)}` : 'Reminders'}
        icon={BellIcon}
        variant={hasRemindersToSend ? 'primary' : 'secondary'}
        isCompact
        onPress={() => router.navigate('/reminders')}
        style={styles.button}
      />
      <Button
        label="Export"
        icon={ShareIcon}
        variant="secondary"
        isCompact
        onPress={() => router.navigate('/export')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '40%' },
});
