import type { HostState } from "@monitor/core/host";
import { suspendUptime } from "@monitor/core/uptime/judge";
import { sql } from "kysely";
import { closeFindings } from "../alerts/findings.ts";
import { resolveReminders } from "../alerts/reminders.ts";
import type { Trx } from "../db/database.ts";
import { anyOf, rowsOf } from "../db/sql.ts";
import { dueNow } from "./schedule.ts";

/** Stops and resumes the checks of these domains, to match what the owner and the plan say now. */
export async function applyPauses(trx: Trx, domainIds: string[], now: number): Promise<void> {
  const paused = sql<boolean>`domains.over_limit or coalesce(hosts.paused or hosts.over_limit, false)`;
  const mismatched = await trx
    .selectFrom("checks")
    .innerJoin("domains", "domains.id", "checks.domainId")
    .leftJoin("hosts", "hosts.id", "checks.hostId")
    .select(["checks.id", "checks.domainId", "kind", "hostId", "state", "dueAt"])
    .where("checks.domainId", "=", anyOf(domainIds))
    .where(sql<boolean>`(${paused}) <> (due_at is null)`)
    .forNoKeyUpdate("checks")
    .execute();

  const resumed = mismatched.filter(({ dueAt }) => dueAt === null).map(({ id }) => id);
  await trx.updateTable("checks").set(dueNow(now)).where("id", "=", anyOf(resumed)).execute();

  const stopped = mismatched.filter(({ dueAt }) => dueAt !== null);
  const states = stopped.map(({ id, kind, state }) => {
    const host = kind === "host" && (state as HostState | null);
    return { id, state: host ? { ...host, uptime: suspendUptime(host.uptime) } : state };
  });
  await sql`
    update checks
    set due_at = null, known_until = null, running = false, seq = seq + 1, state = r.state
    from ${rowsOf(states, { id: "bigint", state: "jsonb" })}
    where checks.id = r.id`.execute(trx);

  // Nobody saw them recover, so they end without saying so.
  await trx
    .updateTable("incidents")
    .set({ endedAt: sql`greatest(started_at, ${new Date(now)})` })
    .where("hostId", "=", anyOf(stopped.map(({ hostId }) => hostId)))
    .where("endedAt", "is", null)
    .execute();
  await closeFindings(
    trx,
    stopped.map(({ id }) => id),
    [],
    now,
  );
  const registrations = stopped.filter(({ kind }) => kind === "registration");
  await resolveReminders(
    trx,
    registrations.map(({ domainId }) => ({ domainId, expiresAt: null })),
    now,
  );
}
