/** For messages, such as 2,000. */
export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}
