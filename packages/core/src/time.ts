export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Wall-clock time in milliseconds since the epoch. It may jump, so deadlines do not use it. */
export interface Clock {
  now(): number;
}

export const systemClock: Clock = { now: Date.now };

export const toIso = (time: number): string => new Date(time).toISOString();

export const toUtcDay = (time: number): string => toIso(time).slice(0, 10);

/** Whole days left, rounded up. It is zero for the first day past `end`, so it cannot tell expiry. */
export const daysUntil = (end: number, now: number): number => Math.ceil((end - now) / DAY) || 0;
