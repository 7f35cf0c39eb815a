import { randomUUID } from "node:crypto";
import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import pg from "pg";

/** The settings of a new, empty database: on TEST_DATABASE_URL's server if set, else embedded. */
export async function createTestDatabase(serverUrl = process.env.TEST_DATABASE_URL) {
  const dataDir = fs.mkdtempSync(path.join(tmpdir(), "monitor-test-"));
  const env = { MONITOR_DATA_DIR: dataDir, DATABASE_URL: "" };
  if (serverUrl) {
    const name = `test_${randomUUID().replaceAll("-", "")}`;
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(`create database ${name}`).finally(() => client.end());
    env.DATABASE_URL = Object.assign(new URL(serverUrl), { pathname: name }).href;
  }
  return { env, remove: () => fs.rmSync(dataDir, { recursive: true, force: true }) };
}
