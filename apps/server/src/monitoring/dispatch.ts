import { HOUR, MINUTE } from "@monitor/core/time";
import { sql } from "kysely";
import { type Db, type Trx, transact } from "../db/database.ts";
import { anyOf } from "../db/sql.ts";
import type { Services } from "../services.ts";
import type { Probes } from "./probes.ts";
import { takeTurns } from "./registries.ts";
import { rejudgeRegistrations } from "./rejudge.ts";

/** If its job is lost altogether, a check comes due again after this long. */
const LEASE_MS = 2 * MINUTE;
const MAX_LOOKUPS_PER_SUFFIX = 100;

export interface Claim {
  id: number;
  seq: number;
}

export type Enqueue = (trx: Trx, claims: Claim[]) => Promise<void>;

const dueChecks = (db: Db, now: number) =>
  db.selectFrom("checks").select("checks.id").where("dueAt", "<=", new Date(now));

async function claim(trx: Trx, due: ReturnType<typeof dueChecks>, now: number, enqueue: Enqueue) {
  const claims = await trx
    .updateTable("checks")
    .set({
      running: true,
      seq: sql`seq + 1`,
      dueAt: new Date(now + LEASE_MS),
      scheduledAt: new Date(now),
    })
    .where("id", "=", sql<number>`any(array(${due.forNoKeyUpdate().skipLocked()}))`)
    .returning(["id", "seq"])
    .execute();
  if (claims.length > 0) await enqueue(trx, claims);
  return claims.length;
}

/** Hands the longest overdue checks, lookups at registries aside, to the workers as one job. */
export function dispatchChecks({ db, clock }: Services, limit: number, enqueue: Enqueue) {
  const now = clock.now();
  return transact(db, (trx) => {
    const due = dueChecks(trx, now)
      .where("kind", "<>", sql.lit("registration"))
      .orderBy("dueAt")
      .limit(limit);
    return claim(trx, due, now, enqueue);
  });
}

/** Hands out as many lookups as each registry's pace allows, first lookups first. */
export async function dispatchLookups(services: Services, probes: Probes, enqueue: Enqueue) {
  const { db, clock, settings } = services;
  const waiting = await Promise.all(
    (await waitingLookups(db, clock.now())).map(async (lookup) => ({
      ...lookup,
      registry: await probes.registration.registryOf(lookup.name),
    })),
  );

  let dispatched = 0;
  for (const [registry, lookups] of Map.groupBy(waiting, (it) => it.registry)) {
    dispatched += await transact(db, async (trx) => {
      const now = clock.now();
      const { turns, pausedUntil } = await takeTurns(
        trx,
        registry,
        lookups.length,
        settings.registryRate,
        now,
      );
      if (pausedUntil) {
        // Reminders must not wait for the registry.
        const domainIds = lookups.flatMap((it) => it.domainIds);
        await rejudgeRegistrations(trx, domainIds, now, Math.min(pausedUntil, now + HOUR));
      }
      const ids = lookups.slice(0, turns).flatMap((it) => it.checkIds);
      return claim(trx, dueChecks(trx, now).where("id", "=", anyOf(ids)), now, enqueue);
    });
  }
  return dispatched;
}

/** One row a name, for all accounts. The cap is per suffix, so that no backlog hides another's. */
async function waitingLookups(db: Db, now: number) {
  const { rows } = await sql<{ name: string; checkIds: number[]; domainIds: string[] }>`
    select name, check_ids, domain_ids from (
      select name, json_agg(checks.id) as check_ids, json_agg(domain_id) as domain_ids,
        bool_or(checked_at is null) as first, min(due_at) as due_at,
        row_number() over (
          partition by substring(name from '\\..*')
          order by bool_or(checked_at is null) desc, min(due_at)
        ) as place
      from checks join domains on domains.id = checks.domain_id
      where kind = 'registration' and due_at <= ${new Date(now)}
      group by name
    ) as waiting
    where place <= ${MAX_LOOKUPS_PER_SUFFIX}
    order by first desc, due_at`.execute(db);
  return rows;
}
