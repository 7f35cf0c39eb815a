import type { Clock } from "@monitor/core/time";
import type pg from "pg";
import { type Logger, pino } from "pino";
import { connect } from "./db/connect.ts";
import { type Db, queryBuilderOn } from "./db/database.ts";
import { migrate } from "./db/migrate.ts";
import type { Settings } from "./settings.ts";

/** What the API, the worker and the `user` commands all stand on. */
export interface Services {
  db: Db;
  pool: pg.Pool;
  clock: Clock;
  settings: Settings;
  log: Logger;
}

export interface ServiceOptions {
  clock: Clock;
  /** Refuse an embedded database that another process has open, instead of sharing it. */
  exclusive: boolean;
  log?: Logger | undefined;
}

export async function openServices(
  settings: Settings,
  { clock, exclusive, log = pino({ base: null }, process.stderr) }: ServiceOptions,
): Promise<Services & { close(): Promise<void> }> {
  const { pool, close } = await connect(settings, {
    exclusive,
    onError: (err) => log.error({ err }, "Lost a database connection"),
  });
  const db = queryBuilderOn(pool);
  try {
    await migrate(db);
  } catch (error) {
    await close();
    throw error;
  }
  return { db, pool, clock, settings, log, close };
}
