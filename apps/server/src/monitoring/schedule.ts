import { crc32 } from "node:zlib";
import { DOMAIN_CHECK_INTERVAL_MS, PLANS, type Plan } from "@monitor/core/plans";
import type { CheckKind } from "@monitor/core/verdict";
import type { Db, Trx } from "../db/database.ts";
import { anyOf } from "../db/sql.ts";

/** A check that has brought no result for this many intervals makes its badge `unknown`. */
export const INTERVALS_UNTIL_UNKNOWN = 3;

export function intervalOf(kind: CheckKind, plan: Plan, operatorIntervalMs: number): number {
  if (kind !== "host") return DOMAIN_CHECK_INTERVAL_MS;
  return PLANS[plan].uptimeIntervalMs ?? operatorIntervalMs;
}

/**
 * Each name has its own moment in the interval. That spreads checks evenly, also after an import
 * or a restart, and lets all accounts' checks of one name coincide.
 */
export function nextDue(name: string, intervalMs: number, now: number, recheckInMs = Infinity) {
  if (recheckInMs <= intervalMs) return now + recheckInMs;
  const phase = crc32(name) % intervalMs;
  return now + intervalMs - ((now - phase) % intervalMs);
}

export const dueNow = (now: number) => ({ dueAt: new Date(now), scheduledAt: new Date(now) });

/** Makes a domain's checks due at once. One that is under way starts again, as it may be outdated. */
export function checkSoon(db: Db, domainIds: string[], kinds: readonly CheckKind[], now: number) {
  return db
    .updateTable("checks")
    .set((eb) => ({ ...dueNow(now), running: false, seq: eb("seq", "+", 1) }))
    .where("domainId", "=", anyOf(domainIds))
    .where("kind", "=", anyOf(kinds))
    .where("dueAt", "is not", null)
    .execute();
}

/** After the clock has jumped back, nothing may wait for a time that was set before the jump. */
export async function catchUpWithClock(trx: Trx, now: number): Promise<void> {
  const at = new Date(now);
  await trx
    .updateTable("checks")
    .set(dueNow(now))
    .where("scheduledAt", ">", at)
    .where("dueAt", "is not", null)
    .execute();
  await trx
    .updateTable("notifications")
    .set({ dueAt: at })
    .where("createdAt", ">", at)
    .where("dueAt", "is not", null)
    .execute();
  await trx.deleteFrom("registries").execute();
}
