import { finding } from "@monitor/core/findings";
import { dueReminder } from "@monitor/core/registration/expiry";
import type { RegistrationState } from "@monitor/core/registration/judge";
import { daysUntil } from "@monitor/core/time";
import { sql } from "kysely";
import type { Trx } from "../db/database.ts";
import { anyOf, rowsOf } from "../db/sql.ts";
import type { Result } from "../monitoring/result.ts";
import type { NewAlert } from "./raise.ts";

/** Sources differ by hours on one expiry, which must not pass for a renewal. */
const SAME_EXPIRY = sql`interval '2 days'`;

interface Expiry {
  domainId: string;
  /** Null if there is nothing to remind of. */
  expiresAt: string | null;
}

/** Gives the reminders that are due, each by its member's own thresholds, and records them as sent. */
export async function dueReminders(trx: Trx, results: Result[], now: number): Promise<NewAlert[]> {
  const expiries = results
    .filter(({ subject }) => subject.kind === "registration")
    .map((it) => expiryOf(it, now));
  if (expiries.length === 0) return [];
  await resolveReminders(trx, expiries, now);

  const expiryByDomain = new Map(expiries.map((it) => [it.domainId, it.expiresAt]));
  const members = await trx
    .selectFrom("domainAccess")
    .innerJoin("users", "users.id", "userId")
    .select(["domainId", "userId", "reminderDays"])
    .where("domainId", "=", anyOf(expiryByDomain.keys()))
    .where("invited", "=", false)
    .execute();
  const due = members.flatMap(({ domainId, userId, reminderDays }) => {
    const expiresAt = expiryByDomain.get(domainId);
    const threshold = expiresAt && dueReminder(Date.parse(expiresAt), now, reminderDays);
    return threshold ? { domainId, userId, expiresAt, threshold } : [];
  });
  if (due.length === 0) return [];

  const { rows } = await sql<{
    domainId: string;
    userId: string;
    expiresAt: Date;
    threshold: number;
  }>`
    insert into reminders (domain_id, user_id, expires_at, threshold)
    select * from ${rowsOf(due, { domainId: "uuid", userId: "uuid", expiresAt: "timestamptz", threshold: "int" })}
    where not exists (
      select from reminders as sent
      where (sent.domain_id, sent.user_id) = (r."domainId", r."userId") and sent.threshold <= r.threshold
        and sent.expires_at between r."expiresAt" - ${SAME_EXPIRY} and r."expiresAt" + ${SAME_EXPIRY}
    )
    returning *`.execute(trx);
  return rows.map(({ domainId, userId, expiresAt, threshold }) => ({
    ...finding("domain.expiring", {
      count: daysUntil(expiresAt.getTime(), now),
      expiresAt: expiresAt.toISOString(),
    }),
    domainId,
    userId,
    uniqueKey: `reminder ${userId} ${domainId} ${expiresAt.getTime()} ${threshold}`,
  }));
}

function expiryOf({ subject, outcome }: Result, now: number): Expiry {
  const { expiresAt } = (outcome.state as RegistrationState).report;
  const gone = outcome.findings.some(({ code }) => code === "domain.unregistered");
  const ahead = expiresAt !== null && Date.parse(expiresAt) > now && !gone;
  return { domainId: subject.domainId, expiresAt: ahead ? expiresAt : null };
}

/** Marks resolved the reminders of any other expiry than these. */
export function resolveReminders(trx: Trx, expiries: Expiry[], now: number) {
  return sql`
    update alerts set resolved_at = ${new Date(now)}
    from ${rowsOf(expiries, { domainId: "uuid", expiresAt: "timestamptz" })}
    where domain_id = r."domainId" and code = 'domain.expiring' and resolved_at is null
      and (
        (params ->> 'expiresAt')::timestamptz
          between r."expiresAt" - ${SAME_EXPIRY} and r."expiresAt" + ${SAME_EXPIRY}
      ) is not true`.execute(trx);
}
