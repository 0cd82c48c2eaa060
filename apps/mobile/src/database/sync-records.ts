/** Stored apart from the event, so that a poll does not notify the event's observers. */
export interface SyncProgress {
  /** The event's local id. */
  id: string;
  /** Every reply up to this sequence number is stored. */
  cursor: number;
  acknowledgedCursor: number;
  /** Epoch milliseconds. */
  lastSyncedAt: number | null;
}

/** A queued revocation or replacement of a household's link. */
export interface PendingLinkChange {
  /** The token to revoke, or the new token of a replacement. */
  id: string;
  householdId: string;
}

export interface PendingReplacement extends PendingLinkChange {
  /** True if the server accepted the new token once and lost it, so guests may have its link. */
  isReplay: boolean;
}
