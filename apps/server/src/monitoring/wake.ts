import type { HostState } from "@monitor/core/host";
import { type Expression, type SqlBool, sql } from "kysely";
import type { Trx } from "../db/database.ts";
import { rowsOf } from "../db/sql.ts";
import type { Result } from "./result.ts";
import { dueNow } from "./schedule.ts";

/** Brings forward the checks that can name the cause of a result, or that likely share its fate. */
export async function wakeRelated(trx: Trx, results: Result[], now: number): Promise<void> {
  const causes = results.flatMap(({ subject: { domainId }, outcome: { wake = [] } }) =>
    wake.filter((kind) => kind !== "host").map((kind) => ({ domainId, kind })),
  );
  if (causes.length > 0) {
    const wanted = rowsOf(causes, { domainId: "uuid", kind: "text" });
    await wakeChecks(trx, sql`(domain_id, kind) in (select * from ${wanted})`, now);
  }

  const turned = results.filter(({ outcome }) => outcome.wake?.includes("host"));
  const failed = ({ outcome }: Result) => (outcome.state as HostState).uptime.report.error !== null;
  // Not those that have failed once: their pause before the second try is what rules out a blip.
  const healthy = sql<SqlBool>`state #>> '{uptime,report,error}' is null`;
  const down = sql<SqlBool>`state #>> '{uptime,report,state}' = 'down'`;
  await wakeNeighbours(trx, turned.filter(failed), healthy, now);
  await wakeNeighbours(
    trx,
    turned.filter((it) => !failed(it)),
    down,
    now,
  );
}

/** Neighbours are the domain's other hosts, and the owner's hosts at the same address. */
async function wakeNeighbours(
  trx: Trx,
  results: Result[],
  condition: Expression<SqlBool>,
  now: number,
) {
  if (results.length === 0) return;
  const addresses = results.map(({ outcome }) => (outcome.state as HostState).uptime.address);
  const neighbour = sql<SqlBool>`
    kind = 'host' and ${condition}
    and domain_id in (select id from domains where owner_id = any(${results.map((it) => it.subject.ownerId)}))
    and (
      domain_id = any(${results.map((it) => it.subject.domainId)})
      or state #>> '{uptime,address}' = any(${addresses})
    )`;
  await wakeChecks(trx, neighbour, now);
}

/** Leaves alone what is paused, under way, or being stored by another worker. */
export function wakeChecks(trx: Trx, condition: Expression<SqlBool>, now: number) {
  const waiting = trx
    .selectFrom("checks")
    .select("id")
    .where(condition)
    .where("running", "=", false)
    .where("dueAt", ">", new Date(now))
    .forNoKeyUpdate()
    .skipLocked();
  return trx.updateTable("checks").set(dueNow(now)).where("id", "in", waiting).execute();
}
