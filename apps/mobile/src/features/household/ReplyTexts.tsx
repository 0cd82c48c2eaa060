import type { ReactElement } from 'react';
import { getEffectiveReply, getRetainedDietary, type Household } from '../../domain/household';
import { Card } from '../../ui/Card';
import { WheatOffIcon } from '../../ui/icons';
import { Notice } from '../../ui/Notice';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { useEnteredReplyRemoval } from './use-entered-reply-removal';

export function ReplyTexts({ household }: { household: Household }): ReactElement | null {
  const removeAction = useEnteredReplyRemoval(household);
  const reply = getEffectiveReply(household);
  const retainedDietary = getRetainedDietary(household);
  if (reply === null) return null;

  return (
    <>
      {reply.dietary !== '' && (
        <Notice icon={WheatOffIcon} title="Allergies and diets" message={reply.dietary} />
      )}
      {retainedDietary !== '' && (
        <Notice
          icon={WheatOffIcon}
          title="Allergies and diets, entered by you"
          message={retainedDietary}
          actions={[{ label: 'Remove this note', onPress: removeAction.run }]}
        />
      )}
      {reply.note !== '' && (
        <Card>
          <SectionLabel text="Their note" isInsideCard />
          <Text variant="quote" selectable>
            “{reply.note}”
          </Text>
        </Card>
      )}
    </>
  );
}
