export const FREE_LINK_LIMIT = 5;

/** Returns how many more households may get a link, given that `linkCount` have one. */
export function getRemainingLinkCount(linkCount: number, isUnlocked: boolean): number {
  return isUnlocked ? Infinity : Math.max(0, FREE_LINK_LIMIT - linkCount);
}
