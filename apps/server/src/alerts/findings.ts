import { type Selectable, sql } from "kysely";
import type { Trx } from "../db/database.ts";
import type { Schema } from "../db/schema.ts";
import { anyOf, rowsOf } from "../db/sql.ts";
import type { Result } from "../monitoring/result.ts";

export type FindingRow = Selectable<Schema["findings"]>;

type FindingIdentity = Pick<FindingRow, "checkId" | "code" | "key">;

/** Makes each check's stored findings those of its result, and gives the ones that have cleared. */
export async function replaceFindings(trx: Trx, results: Result[], now: number) {
  const found = results.flatMap(({ subject: { id: checkId, domainId, hostId }, outcome }) =>
    outcome.findings.map((finding) => ({ checkId, domainId, hostId, ...finding })),
  );
  if (found.length > 0) {
    await sql`
      insert into findings as old (check_id, domain_id, host_id, code, key, severity, params, opened_at)
      select distinct on ("checkId", code, key) *, ${new Date(now)}::timestamptz
      from ${rowsOf(found, {
        checkId: "bigint",
        domainId: "uuid",
        hostId: "uuid",
        code: "text",
        key: "text",
        severity: "text",
        params: "jsonb",
      })}
      on conflict (check_id, code, key) do update
      set severity = excluded.severity, params = excluded.params
      where (old.severity, old.params) is distinct from (excluded.severity, excluded.params)
    `.execute(trx);
  }
  const troubled = results.filter(({ subject }) => subject.hadFindings);
  return closeFindings(
    trx,
    troubled.map(({ subject }) => subject.id),
    found,
    now,
  );
}

/** Deletes these checks' findings, all but `kept`, and marks their alerts resolved. */
export async function closeFindings(
  trx: Trx,
  checkIds: number[],
  kept: FindingIdentity[],
  now: number,
): Promise<FindingRow[]> {
  if (checkIds.length === 0) return [];
  const keptRows = rowsOf(kept, { checkId: "bigint", code: "text", key: "text" });
  const closed = await trx
    .deleteFrom("findings")
    .where("checkId", "=", anyOf(checkIds))
    .where(sql<boolean>`(check_id, code, key) not in (select * from ${keptRows})`)
    .returningAll()
    .execute();
  if (closed.length > 0) {
    await trx
      .updateTable("alerts")
      .set({ resolvedAt: new Date(now) })
      .where("findingId", "=", anyOf(closed.map(({ id }) => id)))
      .where("resolvedAt", "is", null)
      .execute();
  }
  return closed;
}
