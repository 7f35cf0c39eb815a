import type { MonitorStatus } from "@monitor/core/api/monitor";
import { finding } from "@monitor/core/findings";
import { raiseAlerts } from "../alerts/raise.ts";
import type { Db, Trx } from "../db/database.ts";
import { jsonb } from "../db/sql.ts";
import type { Probes } from "./probes.ts";
import type { Result } from "./result.ts";

type Witnesses = Probes["site"]["witnesses"];

export async function readMonitorStatus(db: Db): Promise<MonitorStatus> {
  const { network, since } = await db
    .selectFrom("monitor")
    .select(["network", "since"])
    .executeTakeFirstOrThrow();
  return { network, since: since?.toISOString() ?? null };
}

/** Raises one alert for all when the monitor's own network fails, and resolves it after. */
export async function recordOwnNetwork(trx: Trx, results: Result[], now: number): Promise<void> {
  const network = results.findLast(({ outcome }) => outcome.monitor)?.outcome.monitor;
  if (!network) return;
  const at = new Date(now);
  const changed = await trx
    .updateTable("monitor")
    .set({ network, since: network === "ok" ? null : at })
    .where("network", "<>", network)
    .returning("network")
    .executeTakeFirst();
  if (!changed) return;

  await trx
    .updateTable("alerts")
    .set({ resolvedAt: at })
    .where("domainId", "is", null)
    .where("code", "=", "monitor.offline")
    .where("resolvedAt", "is", null)
    .execute();
  if (network === "ok") return;
  const offline = finding("monitor.offline", { context: network });
  await raiseAlerts(trx, [{ ...offline, uniqueKey: `monitor.offline ${now}` }], now);
}

/** Knowing which witnesses used to answer, a monitor that restarts while cut off blames nobody. */
export async function restoreWitnesses(db: Db, witnesses: Witnesses): Promise<() => Promise<void>> {
  const stored = await db.selectFrom("monitor").select("witnesses").executeTakeFirstOrThrow();
  if (stored.witnesses) witnesses.restore(stored.witnesses as ReturnType<Witnesses["snapshot"]>);

  let saved = JSON.stringify(witnesses.snapshot());
  return async function saveIfChanged() {
    const snapshot = witnesses.snapshot();
    if (JSON.stringify(snapshot) === saved) return;
    await db
      .updateTable("monitor")
      .set({ witnesses: jsonb(snapshot) })
      .execute();
    saved = JSON.stringify(snapshot);
  };
}
