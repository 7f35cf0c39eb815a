import { type RawBuilder, sql } from "kysely";

// jsonb refuses NUL and half a surrogate pair, and a server may send either.
const UNSTORABLE_ESCAPE = /\\(?:(\\)|u0000|ud[89a-f][0-9a-f]{2})/g;

export function jsonb<T>(value: T): RawBuilder<T> {
  const text = JSON.stringify(value).replace(UNSTORABLE_ESCAPE, (match, backslash) =>
    backslash ? match : "\\ufffd",
  );
  return sql`${text}::jsonb`;
}

/** Objects as the table `r`, in one parameter however many they are. `columns` gives SQL types. */
export function rowsOf<Row>(
  rows: readonly Row[],
  columns: Partial<Record<keyof Row & string, string>>,
): RawBuilder<unknown> {
  const definitions = Object.entries(columns).map(([name, type]) => `"${name}" ${type}`);
  return sql`jsonb_to_recordset(${jsonb(rows)}) as r(${sql.raw(definitions.join(", "))})`;
}

/** For `where(column, "=", anyOf(values))`: one parameter, and fine when empty. */
export const anyOf = <T>(values: Iterable<T>): RawBuilder<T> => sql`any(${[...values]})`;
