import { formatCalendarDate, REPLY_RETENTION_DAYS } from '@rsvp/contract';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { WeddingEvent } from '../../domain/event';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import type { Feature } from '../../ui/FeatureList';
import { CalendarXIcon, ServerIcon, ShieldCheckIcon, SmartphoneIcon } from '../../ui/icons';
import { Screen } from '../../ui/layout/Screen';
import { ScrollBody } from '../../ui/layout/ScrollBody';
import { PageHeading } from '../../ui/PageHeading';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useEvent } from '../session/session-context';

function describeDeletion(event: WeddingEvent): string {
  if (event.serverState !== 'active') {
    return 'Our server has deleted its copy. Yours stays on this phone until you delete it.';
  }
  return `Everything on our server is deleted on ${formatCalendarDate(event.deleteAfter)}. Replies that have reached this phone go sooner: ${REPLY_RETENTION_DAYS} days after you close the list. You can erase it all at any time in Settings.`;
}

function getSections(event: WeddingEvent): Feature[] {
  // Android's own backup is disabled in the app config. iOS backs up the app's documents.
  const deviceBackupText =
    Platform.OS === 'ios'
      ? 'Your iPhone’s own backup, in iCloud or on a computer, includes the list.'
      : 'It isn’t part of your phone’s own backup.';
  return [
    {
      icon: SmartphoneIcon,
      title: 'On this phone',
      text: `Your full guest list stays on this phone. ${deviceBackupText}`,
    },
    {
      icon: ServerIcon,
      title: 'On our server',
      text: 'Our EU server holds your event’s details and, for each household with a link, its name, guests and reply, until they’re deleted.',
    },
    { icon: CalendarXIcon, title: 'When it’s deleted', text: describeDeletion(event) },
    {
      icon: ShieldCheckIcon,
      title: 'What we never collect',
      text: 'No accounts, email addresses or phone numbers. No ads, analytics or cookies, here or on the reply pages.',
    },
  ];
}

export function PrivacyScreen(): ReactElement {
  const sections = getSections(useEvent());
  return (
    <Screen>
      <ScrollBody>
        <PageHeading title="What is stored where" />
        {sections.map(({ icon, title, text }) => (
          <Card key={title}>
            <View style={styles.titleLine}>
              <Avatar content={icon} />
              <Text role="heading" variant="heading" style={styles.title}>
                {title}
              </Text>
            </View>
            <Text variant="callout">{text}</Text>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
