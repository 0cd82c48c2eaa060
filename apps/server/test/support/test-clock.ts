/** A clock that stands still until `setTime` is called. Both times are in ISO 8601. */
export function createTestClock(initialTime: string) {
  let epochMs = Date.parse(initialTime);
  return {
    getTime: () => epochMs,
    setTime(time: string) {
      epochMs = Date.parse(time);
    },
  };
}
