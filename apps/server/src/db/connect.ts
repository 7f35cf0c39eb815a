import { SECOND } from "@monitor/core/time";
import pg from "pg";
import { OperatorError } from "../operator-error.ts";
import type { Settings } from "../settings.ts";
import { openEmbedded } from "./embedded/open.ts";

const TIMEOUT_MS = 20 * SECOND;
const OLDEST_POSTGRES = 15;

/** Both databases are reached through `pg`, so that they parse alike. */
export async function connect(
  { databaseUrl, dataDir }: Pick<Settings, "databaseUrl" | "dataDir">,
  { exclusive, onError }: { exclusive: boolean; onError(error: Error): void },
) {
  const embedded = databaseUrl ? undefined : await openEmbedded(dataDir, { exclusive, onError });
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.DATE, String);
  const pool = new pg.Pool({
    // The embedded database has one session. Waiting for it in the pool times out instead of hanging.
    ...(embedded
      ? { host: embedded.socketDir, port: 5432, user: "postgres", ssl: false, max: 1 }
      : { connectionString: databaseUrl }),
    types,
    connectionTimeoutMillis: TIMEOUT_MS,
    statement_timeout: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS + SECOND,
  });
  // A client that is lent out has no other listener, and its error would end the process.
  pool.on("connect", (client) => client.on("error", onError));
  pool.on("error", () => {});

  async function close() {
    await pool.end();
    await embedded?.close();
  }

  try {
    const { rows } = await pool.query("show server_version");
    if (Number.parseInt(rows[0].server_version, 10) < OLDEST_POSTGRES) {
      throw new Error(`it must be PostgreSQL ${OLDEST_POSTGRES} or later`);
    }
  } catch (error) {
    await close();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Cannot use the database ${embedded ? `in ${dataDir}` : "at DATABASE_URL"}: ${message || code}`,
    );
  }
  return { pool, close };
}
