/** Returns the origin in `EXPO_PUBLIC_SERVER_URL`, whose value is `serverUrl`. */
export function parseServerUrl(
  serverUrl: string | undefined,
  allowedSchemes: readonly string[],
): string {
  const origin = serverUrl?.replace(/\/$/, '') ?? '';
  const scheme = /^(\w+):\/\/[^\s/?#]+$/.exec(origin)?.[1];
  if (scheme === undefined || !allowedSchemes.includes(scheme)) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must be an ${allowedSchemes.join(' or ')} origin without a path, received ${serverUrl}`,
    );
  }
  return origin;
}
