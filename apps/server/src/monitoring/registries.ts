import { SECOND } from "@monitor/core/time";
import type { Db, Trx } from "../db/database.ts";
import type { Probes } from "./probes.ts";

const BURST = 5;

/** Takes up to `wanted` of the requests that all workers together may send to a registry now. */
export async function takeTurns(trx: Trx, name: string, wanted: number, rate: number, now: number) {
  // The idle update locks the row.
  const registry = await trx
    .insertInto("registries")
    .values({ name, freeAt: new Date(now) })
    .onConflict((conflict) => conflict.column("name").doUpdateSet({ name }))
    .returningAll()
    .executeTakeFirstOrThrow();
  const pausedUntil = registry.pausedUntil?.getTime() ?? 0;
  if (pausedUntil > now) return { turns: 0, pausedUntil };

  const gapMs = SECOND / rate;
  const freeAt = Math.max(registry.freeAt.getTime(), now);
  const available = Math.max(BURST, Math.floor(rate)) - Math.ceil((freeAt - now) / gapMs);
  const turns = Math.max(0, Math.min(wanted, available));
  await trx
    .updateTable("registries")
    .set({ freeAt: new Date(freeAt + turns * gapMs) })
    .where("name", "=", name)
    .execute();
  return { turns, pausedUntil: null };
}

export function pauseRegistry(db: Db, name: string, until: number) {
  const pausedUntil = new Date(until);
  return db
    .insertInto("registries")
    .values({ name, freeAt: pausedUntil, pausedUntil })
    .onConflict((conflict) => conflict.column("name").doUpdateSet({ pausedUntil }))
    .execute();
}

type RegistrationProbe = Probes["registration"];
type AskRegistrar = Parameters<RegistrationProbe["lookUp"]>[1];

/** For one job: looks each name up once, however many accounts watch it. */
export function sharingLookups(probe: RegistrationProbe): RegistrationProbe {
  const lookups = new Map<
    string,
    { asks: AskRegistrar[]; answer: ReturnType<RegistrationProbe["lookUp"]> }
  >();
  return {
    ...probe,
    lookUp(name, askRegistrar) {
      const asks = lookups.get(name)?.asks ?? [];
      asks.push(askRegistrar);
      const answer =
        lookups.get(name)?.answer ??
        probe.lookUp(name, (record) => asks.some((ask) => ask?.(record)));
      lookups.set(name, { asks, answer });
      return answer;
    },
  };
}
