import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { FeatureList, type Feature } from '../../ui/FeatureList';
import { LinkIcon, ShieldCheckIcon, UtensilsIcon } from '../../ui/icons';
import { Screen } from '../../ui/layout/Screen';
import { ScrollBody } from '../../ui/layout/ScrollBody';
import { Wreath } from '../../ui/Ornament';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useIsShortWindow } from '../../ui/use-is-short-window';

const FEATURES: Feature[] = [
  { icon: LinkIcon, title: 'One link for each household', text: 'Send it by chat, text or email' },
  {
    icon: UtensilsIcon,
    title: 'Meals count themselves',
    text: 'With allergies and notes beside them',
  },
  {
    icon: ShieldCheckIcon,
    title: 'No accounts, no tracking',
    text: 'No guest emails or phone numbers needed',
  },
];

export function WelcomeScreen(): ReactElement {
  const isShortWindow = useIsShortWindow();
  const footer = (
    <>
      <Button label="Create your event" onPress={() => router.navigate('/create-event')} />
      <Button
        label="Restore from a backup"
        variant="plain"
        isCompact
        onPress={() => router.navigate('/restore')}
      />
    </>
  );
  return (
    <Screen navigationBar="none" footer={footer}>
      <ScrollBody>
        <View style={[styles.content, isShortWindow && styles.shortContent]}>
          <Wreath width={isShortWindow ? 116 : 224}>
            <Text
              variant={isShortWindow ? 'quote' : 'monogram'}
              color="primary"
              allowFontScaling={false}
            >
              rsvp
            </Text>
          </Wreath>
          <Text role="heading" variant={isShortWindow ? 'headline' : 'title'} align="center">
            {'Every reply,\nin one place'}
          </Text>
          <FeatureList features={FEATURES} />
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.sm,
  },
  shortContent: { gap: SPACING.md, paddingHorizontal: 0 },
});
