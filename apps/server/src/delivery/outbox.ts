import { notifies } from "@monitor/core/alerting";
import { SECOND_LOOK_MS } from "@monitor/core/dns/judge";
import type { Code, Severity } from "@monitor/core/findings";
import { MINUTE, SECOND } from "@monitor/core/time";
import { sql } from "kysely";
import type { Trx } from "../db/database.ts";
import { anyOf, rowsOf } from "../db/sql.ts";

/** A notification goes when no alert has joined it for this long, or at the latest after the next. */
export const GATHER_MS = 3 * SECOND;
const MAX_GATHER = sql`interval '7 seconds'`;

export interface RaisedAlert {
  id: string;
  domainId: string | null;
  userId: string | null;
  code: Code;
  severity: Severity;
}

/** Adds alerts to each reader's next notification. */
export async function notify(trx: Trx, raised: RaisedAlert[], now: number): Promise<void> {
  const alerts = raised.filter(notifies);
  if (alerts.length === 0) return;
  const notifications = [...(await alertsByReader(trx, alerts))].map(([userId, theirs]) => ({
    userId,
    alertIds: theirs.map(({ id }) => id),
    dueAt: new Date(now + delayOf(theirs)),
  }));

  await sql`
    insert into notifications as open (user_id, alert_ids, due_at, created_at)
    select *, ${new Date(now)}::timestamptz
    from ${rowsOf(notifications, { userId: "uuid", alertIds: "uuid[]", dueAt: "timestamptz" })}
    order by "userId"
    on conflict (user_id) where attempts = 0 do update
    set alert_ids = open.alert_ids || excluded.alert_ids,
      due_at = least(excluded.due_at, greatest(open.due_at, open.created_at + ${MAX_GATHER}))
  `.execute(trx);
}

/** A nameserver move waits for the record changes that came with it, which need a second look. */
function delayOf(alerts: RaisedAlert[]): number {
  const moving = alerts.some(({ code }) => code === "domain.nameservers-changed");
  const urgent = alerts.some(({ severity }) => severity === "critical");
  return moving && !urgent ? SECOND_LOOK_MS + MINUTE : GATHER_MS;
}

async function alertsByReader(
  trx: Trx,
  alerts: RaisedAlert[],
): Promise<Map<string, RaisedAlert[]>> {
  const forEveryone = alerts.some(({ domainId, userId }) => !domainId && !userId);
  const members = await trx
    .selectFrom("domainAccess")
    .select(["userId", "domainId"])
    .where("invited", "=", false)
    .$if(!forEveryone, (it) =>
      it.where("domainId", "=", anyOf(alerts.flatMap((alert) => alert.domainId ?? []))),
    )
    .execute();
  const membersByDomain = Map.groupBy(members, ({ domainId }) => domainId);

  const byReader = new Map<string, RaisedAlert[]>();
  for (const alert of alerts) {
    const audience = alert.domainId ? (membersByDomain.get(alert.domainId) ?? []) : members;
    for (const reader of alert.userId ? [alert.userId] : new Set(audience.map((it) => it.userId))) {
      const theirs = byReader.get(reader) ?? [];
      theirs.push(alert);
      byReader.set(reader, theirs);
    }
  }
  return byReader;
}
