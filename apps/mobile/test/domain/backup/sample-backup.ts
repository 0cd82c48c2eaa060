import type { Backup } from '../../../src/domain/backup/backup-content';
import {
  buildAttendee,
  buildEnteredReply,
  buildEvent,
  buildGuestReply,
  buildHousehold,
} from '../../support/records';

function createId(lastDigit: number): string {
  return `00000000-0000-4000-8000-00000000000${lastDigit}`;
}

const CREATED_AT = Date.parse('2025-06-15T12:00:00Z');
const MEAL = { id: createId(1), label: 'Bœuf bourguignon', hidden: false };
const GUEST = { id: createId(2), name: 'Zoë Peña 李' };
const ATTENDEES = [buildAttendee(GUEST, MEAL), { guestId: null, name: null, mealId: MEAL.id }];

export const RECOVERY_CODE = '01AB-CDEF-GHJK-MNPQ-RSTV-WXYZ';

/** The content of `fixtures/backups/version-1.rsvpbackup`, with the sync state of a restore. */
export const SAMPLE_BACKUP: Backup = {
  createdAt: CREATED_AT,
  secrets: { adminSecret: 'A'.repeat(43), recoveryCode: RECOVERY_CODE },
  event: buildEvent({
    id: createId(3),
    serverEventId: createId(4),
    meals: [MEAL],
    venue: 'Villa Rosa 🌹',
    replyByDate: '2025-08-01',
    replyPageMessage: 'Dress code:\ngarden party',
    invitationTemplate: 'Join us!',
    templateVersion: 1,
    isRestorePending: true,
    lastBackupAt: CREATED_AT,
  }),
  households: [
    buildHousehold({
      id: createId(5),
      guests: [GUEST],
      syncedVersion: 1,
      linkToken: 'a'.repeat(32),
      linkSharedAt: CREATED_AT - 2000,
      isLinkNewerThanBackup: true,
      lastReminderAt: CREATED_AT - 1000,
      guestReply: buildGuestReply({
        attendees: ATTENDEES,
        dietary: 'nut allergy',
        previousAnswer: { attendeeCount: 2, wasEnteredByCouple: true },
      }),
      enteredReply: buildEnteredReply({ attendees: ATTENDEES, isSuperseded: true }),
    }),
    buildHousehold({ id: createId(6), guests: [{ id: createId(7), name: 'Omar Haddad' }] }),
  ],
};
