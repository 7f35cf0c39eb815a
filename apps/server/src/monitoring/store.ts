import { sql } from "kysely";
import { alertOn } from "../alerts/alert-on.ts";
import type { Trx } from "../db/database.ts";
import { rowsOf } from "../db/sql.ts";
import { recordHostHistory } from "./history.ts";
import type { Result } from "./result.ts";
import { wakeRelated } from "./wake.ts";

/** Stores states, history, alerts and notifications together, or none of them. */
export async function storeResults(trx: Trx, results: Result[], now: number): Promise<Result[]> {
  const stored = await advanceChecks(trx, results, now);
  await recordHostHistory(trx, stored, now);
  await wakeRelated(trx, stored, now);
  await alertOn(trx, stored, now);
  return stored;
}

/** Gives the results that count: one whose check has moved on since its dispatch is dropped. */
async function advanceChecks(trx: Trx, results: Result[], now: number): Promise<Result[]> {
  const byDispatch = new Map(results.map((it) => [`${it.subject.id} ${it.subject.seq}`, it]));
  const updates = [...byDispatch.values()].map(
    ({ subject: { id, seq }, outcome: { state }, ...times }) => ({
      id,
      seq,
      state,
      ...times,
    }),
  );
  const { rows } = await sql<{ id: number; seq: number }>`
    update checks
    set seq = checks.seq + 1, running = false, state = r.state, due_at = r."dueAt",
      scheduled_at = ${new Date(now)}, known_until = r."knownUntil",
      checked_at = coalesce(r."checkedAt", checked_at)
    from ${rowsOf(updates, {
      id: "bigint",
      seq: "bigint",
      state: "jsonb",
      dueAt: "timestamptz",
      checkedAt: "timestamptz",
      knownUntil: "timestamptz",
    })}
    where checks.id = any(${updates.map(({ id }) => id)}) and checks.id = r.id and checks.seq = r.seq
    returning r.id, r.seq`.execute(trx);
  return rows.flatMap(({ id, seq }) => byDispatch.get(`${id} ${seq}`) ?? []);
}
