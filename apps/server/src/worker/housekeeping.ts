import { DAY, HOUR, SECOND } from "@monitor/core/time";
import { type Db, transact } from "../db/database.ts";
import { catchUpWithClock } from "../monitoring/schedule.ts";
import type { Services } from "../services.ts";

/** Gives the step that mends the schedule after a clock jump and deletes what has run out. */
export function createHousekeeping({ db, clock }: Services): () => Promise<void> {
  let lastSeen: number | undefined;
  let lastSwept = clock.now();

  return async () => {
    const now = clock.now();
    // At start too, since the clock may have jumped while no worker ran.
    if (lastSeen === undefined || now < lastSeen - SECOND) {
      await transact(db, (trx) => catchUpWithClock(trx, now));
    }
    lastSeen = now;
    if (Math.abs(now - lastSwept) >= HOUR) {
      await sweep(db, now);
      lastSwept = now;
    }
  };
}

async function sweep(db: Db, now: number): Promise<void> {
  // Long after they end, so that a clock that is wrongly ahead for a while deletes nothing in use.
  const longAgo = new Date(now - 400 * DAY);
  await db.deleteFrom("signInLinks").where("expiresAt", "<", new Date(now)).execute();
  await db.deleteFrom("sessions").where("expiresAt", "<", longAgo).execute();
  await db
    .deleteFrom("notifications")
    .where("dueAt", "is", null)
    .where("createdAt", "<", longAgo)
    .execute();
}
