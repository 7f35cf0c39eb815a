import assert from "node:assert/strict";
import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { startInternet, until } from "./internet.ts";

const COMMAND = "bin/domain-monitor";
const ANSWER = "../shared/corpus/rdap/example.com.json";

test("check and serve tell the truth about real servers", {
  skip: !fs.existsSync(ANSWER),
}, async (t) => {
  const answer = fs.readFileSync(ANSWER, "utf8");
  const { env, children, startSite, stop } = await startInternet(answer);
  t.after(stop);
  const cli = (...args) => spawnSync(COMMAND, args, { env, encoding: "utf8" }).stdout;
  const site = await startSite();

  const [report] = JSON.parse(cli("check", "example.com", "--json"));
  const { eventDate } = JSON.parse(answer).events.find((it) => it.eventAction === "expiration");
  assert.equal(report.registration.expiresAt, new Date(eventDate).toISOString());
  assert.deepEqual(
    report.dns.servers.map(({ a }) => a),
    [["127.0.0.6"]],
  );
  assert.deepEqual([report.email.spfVerdict, report.email.dmarcVerdict], ["ok", "permissive"]);
  assert.deepEqual(
    report.hosts.map((it) => [it.state, it.certificate.trusted]),
    [["up", true]],
  );

  async function serve() {
    const server = spawn(COMMAND, ["serve"], { env, stdio: ["ignore", "pipe", "ignore"] });
    children.push(server);
    await once(server.stdout, "data");
    return server;
  }
  const server = await serve();
  const headers = { authorization: `Bearer ${cli("user", "token", "owner@localhost").trim()}` };
  const api = async (path, init) =>
    (await fetch(`http://127.0.0.1:8080/api/v1${path}`, { headers, ...init })).json();
  const alerts = async (type) => (await api(`/alerts?type=${type}`)).items;
  const { id } = await api("/domains", { method: "POST", body: '{"name":"example.com"}' });
  await until("the first check", async () => (await api(`/domains/${id}`)).hosts[0].state === "up");

  site.kill();
  await until("the down alert", async () => (await alerts("host.down")).length > 0);
  server.kill("SIGKILL");
  await startSite();
  await serve();
  await until("the recovery", async () => (await alerts("host.recovered")).length > 0);
  await sleep(6000);

  assert.equal((await alerts("host.down")).length, 1);
  const [recovery, ...repeats] = await alerts("host.recovered");
  assert.deepEqual(repeats, []);
  assert.match(recovery.message, /^example\.com is back up after \d+ (second|minute)/);
});
