import { DOMAIN_CHECK_INTERVAL_MS } from "@monitor/core/plans";
import { judgeRegistration, type RegistrationState } from "@monitor/core/registration/judge";
import type { Trx } from "../db/database.ts";
import { anyOf } from "../db/sql.ts";
import { INTERVALS_UNTIL_UNKNOWN } from "./schedule.ts";
import { storeResults } from "./store.ts";
import { registrationOf, selectSubjects } from "./subjects.ts";

/**
 * Judges stored registrations again without a lookup, after a date or a threshold has changed.
 * The next lookup keeps its time unless `postponedTo` gives another.
 */
export async function rejudgeRegistrations(
  trx: Trx,
  domainIds: string[],
  now: number,
  postponedTo?: number,
) {
  const subjects = await selectSubjects(trx)
    .select(["dueAt", "running"])
    .where("checks.domainId", "=", anyOf(domainIds))
    .where("kind", "=", "registration")
    .where("dueAt", "is not", null)
    .forNoKeyUpdate("checks")
    .execute();

  const results = subjects.map((subject) => {
    const previous = subject.state as RegistrationState | null;
    const outcome = judgeRegistration(previous, null, { now, ...registrationOf(subject) });
    // Storing discards a lookup that is under way, so that one starts again.
    const kept = subject.running ? now : (subject.dueAt?.getTime() ?? now);
    const dueAt = postponedTo ?? Math.min(kept, now + (outcome.recheckInMs ?? Infinity));
    const knownUntil = new Date(now + INTERVALS_UNTIL_UNKNOWN * DOMAIN_CHECK_INTERVAL_MS);
    return {
      subject,
      outcome,
      checkedAt: null,
      dueAt: new Date(dueAt),
      knownUntil: outcome.known ? knownUntil : null,
    };
  });
  await storeResults(trx, results, now);
}
