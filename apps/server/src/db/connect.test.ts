import { createTestDatabase } from "../../test/database.ts";
import { connect } from "./connect.ts";
import { isUnavailable } from "./errors.ts";

test("the embedded database parses as PostgreSQL does, and times out instead of hanging", async () => {
  const { env, remove } = await createTestDatabase("");
  const settings = { dataDir: env.MONITOR_DATA_DIR };
  const { pool, close } = await connect(settings, { exclusive: true, onError: console.error });
  const client = await pool.connect();
  try {
    const { rows } = await client.query("select count(*), date '2027-01-06' as day");
    expect(rows).toEqual([{ count: 1, day: "2027-01-06" }]);
    await client.query("begin");
    expect(await pool.query("select 1").catch(isUnavailable)).toBe(true);
  } finally {
    client.release();
    await close().then(remove);
  }
}, 120_000);
