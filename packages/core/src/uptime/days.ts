import { DAY, SECOND, toUtcDay } from "../time.ts";

export interface DayIncrement {
  day: string;
  upSeconds: number;
  checkedSeconds: number;
}

/** Splits a span at UTC midnight, in whole seconds so that adjoining spans add up exactly. */
export function splitIntoDays(from: number, to: number, up: boolean): DayIncrement[] {
  const days: DayIncrement[] = [];
  for (let start = from; start < to; ) {
    const end = Math.min(to, (Math.floor(start / DAY) + 1) * DAY);
    const checkedSeconds = Math.floor(end / SECOND) - Math.floor(start / SECOND);
    days.push({ day: toUtcDay(start), upSeconds: up ? checkedSeconds : 0, checkedSeconds });
    start = end;
  }
  return days;
}
