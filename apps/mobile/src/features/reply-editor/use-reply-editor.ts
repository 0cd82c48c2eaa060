import {
  createReplyDraft,
  getAttendeeSlots,
  validateReply,
  type AttendeeSlot,
  type ReplyContext,
  type ReplyDraft,
} from '@rsvp/contract';
import { useState } from 'react';
import { saveEnteredReply } from '../../database/reply-repository';
import { getEffectiveReply, getRetainedDietary, type Household } from '../../domain/household';
import type { Confirmation } from '../../services/dialogs';
import { useServices } from '../../services/services-context';
import { closeScreen } from '../navigation/navigation';
import { useEvent, useSession } from '../session/session-context';
import { useAction, type Action } from '../shared/use-action';
import { useDiscardGuard } from '../shared/use-discard-guard';
import { getReplyErrorMessages, type ReplyErrorMessages } from './reply-error-messages';

const NEWER_REPLY_CONFIRMATION: Confirmation = {
  title: 'They’ve just replied themselves',
  message: 'Yours would count instead of theirs, including any allergy that they mentioned.',
  confirmLabel: 'Save mine',
  cancelLabel: 'Cancel',
  isDestructive: true,
};

export interface ReplyEditor {
  draft: ReplyDraft;
  updateDraft: (changes: Partial<ReplyDraft>) => void;
  /** The invited guests, the ticked plus-ones and the next unticked one. */
  visibleSlots: AttendeeSlot[];
  errors: ReplyErrorMessages;
  saveAction: Action;
}

// Saving replaces the earlier entered reply, so its dietary text is carried into the draft.
function createInitialDraft(household: Household, context: ReplyContext): ReplyDraft {
  const draft = createReplyDraft(context);
  return { ...draft, dietary: `${draft.dietary}\n${getRetainedDietary(household)}`.trim() };
}

function getVisibleSlots(slots: AttendeeSlot[], { attendeeKeys }: ReplyDraft): AttendeeSlot[] {
  const unusedPlusOnes = slots.filter(
    (slot) => slot.guest === null && !attendeeKeys.includes(slot.key),
  );
  return slots.filter((slot) => unusedPlusOnes.indexOf(slot) < 1);
}

export function useReplyEditor(household: Household): ReplyEditor {
  const { clock, dialogs, haptics } = useServices();
  const { database } = useSession();
  const { meals } = useEvent();
  const context: ReplyContext = {
    ...household,
    meals,
    previousReply: getEffectiveReply(household),
  };

  const [initialDraft] = useState(() => createInitialDraft(household, context));
  const [initialGuestReplyTime] = useState(household.guestReply?.updatedAt);
  const [draft, setDraft] = useState(initialDraft);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const disableDiscardGuard = useDiscardGuard(draft !== initialDraft);
  const result = validateReply(draft, context);

  const saveAction = useAction('This reply wasn’t saved', async () => {
    setWasSubmitted(true);
    if (result.kind === 'invalid') return;
    const hasNewerReply = household.guestReply?.updatedAt !== initialGuestReplyTime;
    if (hasNewerReply && !(await dialogs.requestConfirmation(NEWER_REPLY_CONFIRMATION))) return;
    await saveEnteredReply(database, household.id, result.reply, clock.getTime());
    haptics.notifySuccess();
    disableDiscardGuard();
    closeScreen();
  });

  return {
    draft,
    updateDraft: (changes) => setDraft((currentDraft) => ({ ...currentDraft, ...changes })),
    visibleSlots: getVisibleSlots(getAttendeeSlots(context), draft),
    errors: wasSubmitted && result.kind === 'invalid' ? getReplyErrorMessages(result.errors) : {},
    saveAction,
  };
}
