/** Jest's `process.env` is a copy. Only an assignment to the real one changes the time zone. */
export function setTimeZone(timeZone: string) {
  process.getBuiltinModule('node:process').env.TZ = timeZone;
}
