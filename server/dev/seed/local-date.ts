/** Today's `YYYY-MM-DD` in `timeZone`. The en-CA locale formats dates in that order. */
export function getLocalDate(timeZone: string): string {
  return new Date().toLocaleDateString('en-CA', { timeZone });
}
