/** `readOnly`: the server has not answered since a restore, and it may hold a newer version. */
export type WriteResult = { kind: 'saved' } | { kind: 'readOnly' };
