import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Household } from '../../domain/household';
import { getTemplate, type MessageKind } from '../../domain/messages';
import { Card } from '../../ui/Card';
import { SplitLine } from '../../ui/layout/SplitLine';
import { SectionLabel } from '../../ui/SectionLabel';
import { TextButton } from '../../ui/TextButton';
import { useEvent } from '../session/session-context';
import { MessagePreview } from './MessagePreview';

interface MessageCardProps {
  kind: MessageKind;
  exampleHousehold: Household | undefined;
}

export function MessageCard({ kind, exampleHousehold }: MessageCardProps): ReactElement {
  const template = getTemplate(useEvent(), kind);
  return (
    <Card>
      <SplitLine>
        <SectionLabel text="Your message" isInsideCard />
        <TextButton
          label="Edit"
          accessibilityLabel="Edit message"
          onPress={() => router.navigate(`/messages/${kind}`)}
        />
      </SplitLine>
      <MessagePreview kind={kind} template={template} exampleHousehold={exampleHousehold} />
    </Card>
  );
}
