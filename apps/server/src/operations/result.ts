export type FailureReason =
  | 'secretMismatch'
  | 'eventNotFound'
  | 'eventDeleted'
  | 'tokenOfOtherEvent'
  | 'tokenOfOtherHousehold'
  | 'tokenRevoked'
  | 'replacedTokenRevoked'
  | 'householdHasInvite'
  | 'staleReplacement'
  | 'inviteLimitExceeded'
  | 'tokenLimitExceeded';

export interface Failure {
  kind: 'failure';
  reason: FailureReason;
}

/** The outcome of an operation that the app requested. A failed operation writes nothing. */
export type Result<Value = undefined> = { kind: 'success'; value: Value } | Failure;

export function createSuccess<Value>(value: Value): Result<Value> {
  return { kind: 'success', value };
}

export function createFailure(reason: FailureReason): Failure {
  return { kind: 'failure', reason };
}
