import { CHANGE_CODES } from "@monitor/core/alerting";
import type { Finding } from "@monitor/core/findings";
import { DAY, HOUR } from "@monitor/core/time";
import { sql } from "kysely";
import type { Trx } from "../db/database.ts";
import { rowsOf } from "../db/sql.ts";
import { notify, type RaisedAlert } from "../delivery/outbox.ts";

export interface NewAlert extends Finding {
  uniqueKey: string;
  domainId?: string;
  hostId?: string | null;
  /** Its only reader. */
  userId?: string;
  findingId?: number;
}

/** The registry and the nameservers each see a nameserver move, hours apart at most. */
const SAME_CHANGE_WITHIN_MS = 2 * DAY;

/** If it comes back this soon after it was resolved, the old alert reopens and nobody is notified. */
function quietMsOf({ code, findingId }: NewAlert): number | null {
  // Servers behind one name may alternate an old certificate with a new one.
  if (code.startsWith("cert.") && findingId) return 7 * DAY;
  return code === "monitor.offline" ? HOUR : null;
}

const COLUMNS = {
  uniqueKey: "text",
  key: "text",
  domainId: "uuid",
  hostId: "uuid",
  userId: "uuid",
  findingId: "bigint",
  code: "text",
  severity: "text",
  params: "jsonb",
};

/** Writes alerts to the feed and, in the same transaction, their notifications to the outbox. */
export async function raiseAlerts(trx: Trx, candidates: NewAlert[], now: number): Promise<void> {
  const alerts = await withoutToldChanges(trx, await withoutReopened(trx, candidates, now), now);
  if (alerts.length === 0) return;
  const { rows } = await sql<RaisedAlert>`
    insert into alerts (key, topic, domain_id, host_id, user_id, finding_id, code, severity, params, created_at)
    select *, ${new Date(now)}::timestamptz from ${rowsOf(alerts, COLUMNS)}
    on conflict (key) do nothing
    returning id, domain_id, user_id, code, severity`.execute(trx);
  await notify(trx, rows, now);
}

async function withoutReopened(trx: Trx, alerts: NewAlert[], now: number): Promise<NewAlert[]> {
  const repeats = alerts.flatMap((alert) => {
    const quietMs = quietMsOf(alert);
    return quietMs ? { ...alert, quietSince: new Date(now - quietMs) } : [];
  });
  if (repeats.length === 0) return alerts;
  const { rows } = await sql<{ uniqueKey: string }>`
    update alerts set resolved_at = null, finding_id = r."findingId"
    from ${rowsOf(repeats, { ...COLUMNS, quietSince: "timestamptz" })}
    where (host_id = r."hostId" or domain_id is null and r."domainId" is null)
      and (alerts.code, topic, alerts.severity) = (r.code, r.key, r.severity)
      and resolved_at > r."quietSince"
    returning r."uniqueKey"`.execute(trx);
  return without(alerts, rows);
}

/** Leaves out a change that another check has reported under the same key. */
async function withoutToldChanges(trx: Trx, alerts: NewAlert[], now: number): Promise<NewAlert[]> {
  const changes = alerts.filter(({ code, key }) => key && CHANGE_CODES.includes(code));
  if (changes.length === 0) return alerts;
  const { rows } = await sql<{ uniqueKey: string }>`
    select r."uniqueKey" from ${rowsOf(changes, COLUMNS)}
    join alerts on domain_id = r."domainId" and topic = r.key and alerts.code <> r.code
    where created_at > ${new Date(now - SAME_CHANGE_WITHIN_MS)}`.execute(trx);
  const twins = [...Map.groupBy(changes, (it) => `${it.domainId} ${it.key}`).values()];
  return without(alerts, [...rows, ...twins.flatMap((same) => same.slice(1))]);
}

function without(alerts: NewAlert[], unwanted: { uniqueKey: string }[]): NewAlert[] {
  const keys = new Set(unwanted.map(({ uniqueKey }) => uniqueKey));
  return alerts.filter(({ uniqueKey }) => !keys.has(uniqueKey));
}
