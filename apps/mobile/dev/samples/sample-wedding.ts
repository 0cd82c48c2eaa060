export interface SampleReply {
  /**
   * An index into `mealLabels` for each guest and then each plus-one, or null for a person who does
   * not attend. Empty for a declined reply.
   */
  mealIndexes: (number | null)[];
  /** The first plus-one's name. */
  plusOneName?: string;
  dietary?: string;
  note?: string;
}

export interface SampleHousehold {
  label: string;
  guestNames: string[];
  /** Defaults to the number of guests. */
  maxParty?: number;
  /** Absent if the household has no link. */
  sharedDaysAgo?: number;
  remindedDaysAgo?: number;
  /** Submitted on the reply page, and seen by the couple. */
  reply?: SampleReply;
  /** Submitted on the reply page after `reply`, and not seen yet. */
  unseenReply?: SampleReply;
  enteredReply?: SampleReply;
}

/** A wedding as plain data. Its dates are relative to the day on which it is loaded. */
export interface SampleWedding {
  name: string;
  daysUntilEvent: number;
  daysUntilReplyBy: number;
  venue: string;
  replyPageMessage?: string;
  mealLabels: string[];
  isUnlocked: boolean;
  households: SampleHousehold[];
}
