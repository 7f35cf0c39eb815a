import { type Kysely, sql } from "kysely";
import { Migrator } from "kysely/migration";
import { OperatorError } from "../operator-error.ts";
import { initial } from "./migrations/001-initial.ts";
import type { Schema } from "./schema.ts";

/** Run in the order of their names. A released one never changes. */
const MIGRATIONS: Record<string, string> = {
  "001-initial": initial,
};

export async function migrate(db: Kysely<Schema>): Promise<void> {
  const migrations = Object.entries(MIGRATIONS).map(([name, statements]) => [
    name,
    { up: (trx: Kysely<unknown>) => sql.raw(statements).execute(trx.withoutPlugins()) },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(migrations) };
  const { error } = await new Migrator({ db: db.withoutPlugins(), provider }).migrateToLatest();
  if (error) {
    const { message } = error as Error;
    const cause = message.includes("is missing") ? "a newer version has written to it" : message;
    throw new OperatorError(`The database could not be brought up to date: ${cause}`);
  }
}
