import { type Finding, finding } from "../findings.ts";
import { daysUntil } from "../time.ts";

/** The nearest threshold that has been crossed. There is none once the domain has expired. */
export function dueReminder(expiresAt: number, now: number, reminderDays: number[]): number | null {
  const crossed = reminderDays.filter((days) => daysUntil(expiresAt, now) <= days);
  return expiresAt > now && crossed.length > 0 ? Math.min(...crossed) : null;
}

export function expiryFindings(
  expiresAt: string | null,
  now: number,
  horizonDays: number,
): Finding[] {
  if (expiresAt === null) return [];
  if (Date.parse(expiresAt) <= now) return [finding("domain.expired", { expiresAt })];
  const count = daysUntil(Date.parse(expiresAt), now);
  return count <= horizonDays ? [finding("domain.expiring", { count, expiresAt })] : [];
}
