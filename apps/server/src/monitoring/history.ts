import type { HostState } from "@monitor/core/host";
import { sql } from "kysely";
import type { Trx } from "../db/database.ts";
import { rowsOf } from "../db/sql.ts";
import type { Result } from "./result.ts";

export async function recordHostHistory(trx: Trx, results: Result[], now: number): Promise<void> {
  const hosts = results.filter(({ subject }) => subject.kind === "host");
  await addUptime(trx, hosts);
  await saveIncidents(trx, hosts);
  await saveCertificates(trx, hosts, now);
}

async function addUptime(trx: Trx, results: Result[]) {
  const days = results.flatMap(({ subject: { hostId }, outcome }) =>
    (outcome.days ?? []).map((day) => ({ hostId, ...day })),
  );
  if (days.length === 0) return;
  await sql`
    insert into uptime_days as old (host_id, day, up_seconds, checked_seconds)
    select "hostId", day, sum("upSeconds"), sum("checkedSeconds")
    from ${rowsOf(days, { hostId: "uuid", day: "date", upSeconds: "int", checkedSeconds: "int" })}
    group by "hostId", day
    on conflict (host_id, day) do update
    set up_seconds = old.up_seconds + excluded.up_seconds,
      checked_seconds = old.checked_seconds + excluded.checked_seconds`.execute(trx);
}

async function saveIncidents(trx: Trx, results: Result[]) {
  const incidents = results.flatMap(({ subject: { hostId }, outcome: { incident } }) =>
    incident ? { hostId, ...incident } : [],
  );
  if (incidents.length === 0) return;
  await sql`
    insert into incidents (host_id, started_at, ended_at, down_seconds, reason, status_code)
    select * from ${rowsOf(incidents, {
      hostId: "uuid",
      startedAt: "timestamptz",
      endedAt: "timestamptz",
      downSeconds: "int",
      reason: "text",
      statusCode: "int",
    })}
    on conflict (host_id, started_at) do update
    set ended_at = excluded.ended_at, down_seconds = excluded.down_seconds`.execute(trx);
}

const certificateIn = (state: unknown) => (state as HostState | null)?.certificate?.report;

async function saveCertificates(trx: Trx, results: Result[], now: number) {
  const changed = results.flatMap(({ subject: { hostId, state }, outcome }) => {
    const [before, report] = [certificateIn(state), certificateIn(outcome.state)];
    const same = report?.fingerprint === before?.fingerprint && report?.error === before?.error;
    return report && !same ? { hostId, report } : [];
  });
  if (changed.length === 0) return;
  await sql`
    insert into certificates (host_id, fingerprint, report, first_seen_at)
    select "hostId", report ->> 'fingerprint', report, ${new Date(now)}
    from ${rowsOf(changed, { hostId: "uuid", report: "jsonb" })}
    on conflict (host_id, fingerprint) do update set report = excluded.report`.execute(trx);
}
