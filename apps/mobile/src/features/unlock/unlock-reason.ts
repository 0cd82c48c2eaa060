import { router } from 'expo-router';
import { FREE_LINK_LIMIT } from '../../domain/free-limit';

export type UnlockReason = 'links' | 'reminders' | 'seating' | 'caterer' | 'settings';

export function openUnlock(reason: UnlockReason): void {
  router.navigate({ pathname: '/unlock', params: { reason } });
}

/** Says why the couple arrived. `reason` is a route parameter, so it may be any string. */
export function describeUnlockReason(reason: string | undefined, linkCount: number): string {
  switch (reason) {
    case 'reminders':
      return 'Reminders are part of the unlock. One purchase, and they’re yours for good.';
    case 'seating':
      return 'The seating export is part of the unlock. One purchase, and it’s yours for good.';
    case 'caterer':
      return 'The caterer’s sheet is part of the unlock. One purchase, and it’s yours for good.';
    default:
      return linkCount >= FREE_LINK_LIMIT
        ? `You’ve used your ${FREE_LINK_LIMIT} free links. One purchase unlocks the rest, for good.`
        : `Links for ${FREE_LINK_LIMIT} households are free. One purchase unlocks the rest, for good.`;
  }
}

export function describeFreeLinks(linkCount: number): string {
  return `${Math.min(linkCount, FREE_LINK_LIMIT)} of ${FREE_LINK_LIMIT} free links used`;
}
