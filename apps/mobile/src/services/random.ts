/** Returns `byteCount` bytes from a cryptographically secure generator. */
export type GetRandomBytes = (byteCount: number) => Uint8Array;
