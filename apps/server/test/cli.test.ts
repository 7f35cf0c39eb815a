import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import { createTestDatabase } from "./database.ts";

const main = path.join(import.meta.dirname, "../src/main.ts");
let database;
beforeAll(async () => {
  database = await createTestDatabase("");
});
afterAll(() => database.remove());

const node = (args, env) =>
  promisify(execFile)(process.execPath, args, { env: { ...database.env, ...env } }).catch(
    (error) => error,
  );
const cli = (args, env) => node([main, ...args], env);

async function startServer() {
  const server = spawn(process.execPath, [main, "serve"], { env: { ...database.env, PORT: "0" } });
  const [banner] = await once(server.stdout, "data");
  return { server, api: /http\S+v1/.exec(banner)[0] };
}

test("serve holds its folder, shares it with user commands, and keeps a write through kill -9", async () => {
  const first = await startServer();
  let headers;
  try {
    headers = {
      authorization: `Bearer ${(await cli(["user", "token", "owner@localhost"])).stdout.trim()}`,
    };
    await fetch(`${first.api}/groups`, { method: "POST", headers, body: '{"name":"Kept"}' });
    expect((await cli(["serve"], { PORT: "0" })).stderr).toMatch(
      /^The data folder .* is in use by another process\.\n$/,
    );
    const elsewhere = {
      PORT: new URL(first.api).port,
      MONITOR_DATA_DIR: path.join(database.env.MONITOR_DATA_DIR, "other"),
    };
    expect((await cli(["serve"], elsewhere)).stderr).toMatch(
      /^Cannot listen .* the port is in use.*$/m,
    );
  } finally {
    first.server.kill("SIGKILL");
  }

  const { server, api } = await startServer();
  const groups = await fetch(`${api}/groups`, { headers })
    .then((it) => it.json())
    .finally(() => server.kill());
  expect(groups.items).toMatchObject([{ name: "Kept" }]);
  expect(await once(server, "exit")).toEqual([0, null]);
}, 120_000);

test("a commit to the embedded database is synced to the disk", async () => {
  const script = `
    import fs from "node:fs";
    import { openDurably } from ${JSON.stringify(path.join(main, "../db/embedded/pglite.ts"))};
    const db = await openDurably(process.env.MONITOR_DATA_DIR + "/database");
    fs.fsyncSync = () => console.log("synced");
    await db.exec("create table synced ()");
    process.exit();`;
  expect((await node(["--input-type=module", "-e", script])).stdout).toContain("synced");
});

test("a folder of another PostgreSQL is named as such", async () => {
  const dataDir = path.join(database.env.MONITOR_DATA_DIR, "old");
  fs.mkdirSync(path.join(dataDir, "database"), { recursive: true });
  fs.writeFileSync(path.join(dataDir, "database/PG_VERSION"), "16\n");
  expect((await cli(["user", "list"], { MONITOR_DATA_DIR: dataDir })).stderr).toMatch(
    /^.*made by PostgreSQL 16.*\n$/,
  );
});

test("a wrong setting is one line", async () => {
  expect(await cli(["serve"], { MONITOR_CHECK_INTERVAL: "1" })).toMatchObject({
    code: 3,
    stderr: "MONITOR_CHECK_INTERVAL must be from 5 to 86400 seconds.\n",
  });
});

test("the embedded database is vacuumed and checkpointed", async () => {
  const script = `
    import { scheduleMaintenance } from ${JSON.stringify(path.join(main, "../db/embedded/maintenance.ts"))};
    import { openDurably } from ${JSON.stringify(path.join(main, "../db/embedded/pglite.ts"))};
    const db = await openDurably(process.env.MONITOR_DATA_DIR + "/database");
    await db.exec("create table churn as select generate_series(1, 1000); delete from churn");
    const { rows: [{ lsn }] } = await db.query("select pg_current_wal_lsn() as lsn");
    await new Promise((ended) => scheduleMaintenance(db, async () => ended, 1000));
    const { rows } = await db.query(
      "select pg_relation_size('churn')::int as size, checkpoint_lsn > $1 as moved from pg_control_checkpoint()", [lsn]);
    console.log(JSON.stringify(rows));
    process.exit();`;
  expect(JSON.parse((await node(["--input-type=module", "-e", script])).stdout)).toEqual([
    { size: 0, moved: true },
  ]);
});
