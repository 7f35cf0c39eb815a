/** Rounded down to two decimals, so that an outage never shows as 100%. */
export function uptimePercent(upSeconds: number, checkedSeconds: number): number | null {
  return checkedSeconds > 0 ? Math.floor((upSeconds * 10_000) / checkedSeconds) / 100 : null;
}
