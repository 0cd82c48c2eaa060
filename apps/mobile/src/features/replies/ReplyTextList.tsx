import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Household } from '../../domain/household';
import { formatCount } from '../../domain/text-format';
import { CardList } from '../../ui/layout/CardList';
import { Screen } from '../../ui/layout/Screen';
import { PageHeading } from '../../ui/PageHeading';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { TextVariant } from '../../ui/typography';
import { openHousehold } from '../navigation/navigation';
import { useHouseholds } from '../session/session-context';

interface ReplyTextListProps {
  title: string;
  /** Returns '' for a household that the list leaves out. */
  getText: (household: Household) => string;
  textVariant: TextVariant;
  emptyState: ReactElement;
}

/** Lists one text field of every household's reply, in full. */
export function ReplyTextList({
  title,
  getText,
  textVariant,
  emptyState,
}: ReplyTextListProps): ReactElement {
  const households = useHouseholds().filter((household) => getText(household) !== '');
  const subtitle =
    households.length > 0 ? `From ${formatCount(households.length, 'household')}` : undefined;

  function renderRow(household: Household): ReactElement {
    return (
      <Touchable onPress={() => openHousehold(household.id)} style={styles.row}>
        <Text variant="captionStrong" color="textAccent">
          {household.label}
        </Text>
        <Text variant={textVariant}>{getText(household)}</Text>
      </Touchable>
    );
  }

  return (
    <Screen>
      <CardList
        items={households}
        renderRow={renderRow}
        header={<PageHeading title={title} subtitle={subtitle} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.lg },
});
