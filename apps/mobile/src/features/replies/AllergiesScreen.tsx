import type { ReactElement } from 'react';
import { getDietaryText } from '../../domain/household';
import { EmptyState } from '../../ui/EmptyState';
import { WheatOffIcon } from '../../ui/icons';
import { ReplyTextList } from './ReplyTextList';

export function AllergiesScreen(): ReactElement {
  return (
    <ReplyTextList
      title="Allergies and diets"
      getText={getDietaryText}
      textVariant="body"
      emptyState={
        <EmptyState
          icon={WheatOffIcon}
          title="None so far"
          message="When attending guests mention an allergy or a diet, you’ll find it here."
        />
      }
    />
  );
}
