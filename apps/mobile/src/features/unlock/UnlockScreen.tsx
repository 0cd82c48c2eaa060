import type { ReactElement } from 'react';
import { FREE_LINK_LIMIT } from '../../domain/free-limit';
import { countLinks } from '../../domain/household-link';
import { formatNumber } from '../../domain/text-format';
import { Banner, type BannerProps } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FeatureList, type Feature } from '../../ui/FeatureList';
import { Hero } from '../../ui/Hero';
import {
  ArmchairIcon,
  BellIcon,
  CheckIcon,
  ChefHatIcon,
  HourglassIcon,
  InfoIcon,
  KeyRoundIcon,
  LinkIcon,
} from '../../ui/icons';
import { Screen } from '../../ui/layout/Screen';
import { ScrollBody } from '../../ui/layout/ScrollBody';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/use-announcement';
import { closeScreen } from '../navigation/navigation';
import { useHouseholds, useIsUnlocked } from '../session/session-context';
import { describeUnlockReason } from './unlock-reason';
import { useUnlock, type StoreOutcome } from './use-unlock';

/** A cancelled purchase is no error, so it has no banner. */
const OUTCOME_BANNERS: Partial<Record<StoreOutcome, BannerProps>> = {
  unavailable: { tone: 'danger', text: 'Purchase unavailable, try again' },
  pending: {
    tone: 'warning',
    icon: HourglassIcon,
    text: 'Your purchase is waiting for approval. The app unlocks as soon as it goes through.',
  },
  nothingToRestore: {
    tone: 'neutral',
    icon: InfoIcon,
    text: 'Nothing to restore. Check that you’re signed in to the store account you bought with.',
  },
};

function UnlockFeatures(): ReactElement {
  const householdCount = useHouseholds().length;
  const linksText =
    householdCount > FREE_LINK_LIMIT
      ? `All ${formatNumber(householdCount)} on your list, and any you add`
      : 'However long your list grows';
  const features: Feature[] = [
    { icon: LinkIcon, title: 'Links for every household', text: linksText },
    { icon: BellIcon, title: 'One-tap reminders', text: 'Each with that household’s own link' },
    { icon: ArmchairIcon, title: 'Export to seating', text: 'Repeat it as late replies arrive' },
    {
      icon: ChefHatIcon,
      title: 'The caterer’s sheet',
      text: 'Meals, names and allergies in a PDF',
    },
  ];
  return (
    <Card>
      <FeatureList features={features} />
    </Card>
  );
}

function UnlockConfirmation({ title }: { title: string }): ReactElement {
  useAnnouncement(title);
  return (
    <Screen footer={<Button label="Continue" onPress={closeScreen} />}>
      <ScrollBody>
        <Hero
          icon={CheckIcon}
          title={title}
          titleVariant="title"
          message="Thank you. All of this is yours, for good."
        />
        <UnlockFeatures />
      </ScrollBody>
    </Screen>
  );
}

export function UnlockScreen({ reason }: { reason: string | undefined }): ReactElement {
  const { price, outcome, buyAction, restoreAction } = useUnlock();
  const linkCount = countLinks(useHouseholds());

  if (useIsUnlocked()) {
    const wasRestored = outcome === 'restored' || restoreAction.isRunning;
    return <UnlockConfirmation title={wasRestored ? 'Purchase restored' : 'You’re unlocked'} />;
  }

  const banner = outcome && OUTCOME_BANNERS[outcome];
  const fallbackLabel = price.kind === 'loading' ? 'Loading the price…' : 'Try again';
  const footer = (
    <>
      {banner ? (
        <Banner {...banner} isAnnounced />
      ) : (
        <Text variant="caption" color="textSecondary" align="center">
          One purchase. No subscription.
        </Text>
      )}
      <Button
        label={price.kind === 'available' ? `Buy for ${price.displayPrice}` : fallbackLabel}
        isBusy={buyAction.isRunning}
        isDisabled={price.kind === 'loading' || restoreAction.isRunning}
        onPress={buyAction.run}
      />
      <Button
        label="Restore purchase"
        variant="plain"
        isCompact
        isBusy={restoreAction.isRunning}
        isDisabled={buyAction.isRunning}
        onPress={restoreAction.run}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <ScrollBody>
        <Hero
          icon={KeyRoundIcon}
          title="Invite everyone"
          titleVariant="title"
          message={describeUnlockReason(reason, linkCount)}
        />
        <UnlockFeatures />
      </ScrollBody>
    </Screen>
  );
}
