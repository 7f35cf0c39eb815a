import { once } from "node:events";
import { createAdaptorServer } from "@hono/node-server";
import { startTestbed } from "@monitor/testbed/testbed";
import { sql } from "kysely";
import { pino } from "pino";
import { startSession } from "../src/accounts/sessions.ts";
import { createUser } from "../src/accounts/users.ts";
import { GATHER_MS } from "../src/delivery/outbox.ts";
import { createApp } from "../src/http/app.ts";
import { openServices } from "../src/services.ts";
import { readSettings } from "../src/settings.ts";
import { createWorker } from "../src/worker/worker.ts";
import { createTestDatabase } from "./database.ts";

/** Gives each test of a file the real API and worker, on a new testbed and emptied tables. */
export function useMonitor() {
  const monitor = {};
  let database, opened, worker, server, logged;

  beforeAll(async () => {
    database = await createTestDatabase();
    const log = pino({ level: "error" }, { write: (line) => logged.push(line) });
    opened = await openServices(readSettings(database.env), {
      clock: undefined,
      exclusive: true,
      log,
    });
  });

  beforeEach(async () => {
    logged = [];
    const { db } = opened;
    await sql`truncate users, registries, alerts cascade; update monitor set network = 'ok', witnesses = null`.execute(
      db,
    );
    const bed = await startTestbed();
    const settings = readSettings({
      ...database.env,
      MONITOR_CANARIES: bed.canary,
      MONITOR_REGISTRY_RATE: "1000",
    });
    const services = { ...opened, settings, clock: bed.clock };
    const pushes = [];
    const pushSender = { send: async (_, push) => void pushes.push(push) };
    worker = await createWorker(services, { network: bed.network, pushSender, gatherMs: 5 });
    server = createAdaptorServer(createApp({ ...services, wakeWorker: worker.wake }));
    await once(server.listen(0, "127.0.0.1"), "listening");

    const clientOf = (token) => async (method, path, body) => {
      const response = await fetch(`http://127.0.0.1:${server.address().port}/api/v1${path}`, {
        method,
        headers: { authorization: `Bearer ${token}` },
        body: JSON.stringify(body),
      });
      return { status: response.status, body: JSON.parse((await response.text()) || "null") };
    };
    async function signUp(email, plan) {
      const user = await createUser(db, email, plan, bed.clock.now());
      return Object.assign(clientOf(await startSession(db, user.id, "api", bed.clock.now())), {
        user,
      });
    }
    const api = await signUp("owner@example.com", "business");
    async function pass(ms) {
      bed.clock.advance(ms);
      await worker.drain();
    }
    let alertsRead = 0;

    Object.assign(monitor, {
      bed,
      db,
      api,
      signUp,
      takeLog: () => logged.splice(0),
      clientOf,
      pass,
      get: async (path) => (await api("GET", path)).body,
      async watch(name) {
        const { body } = await api("POST", "/domains", { name });
        await pass(0);
        return body;
      },
      /** The alerts and pushes since it was last asked, once notifications have had time to go. */
      async news() {
        await pass(GATHER_MS);
        const alerts = (await monitor.get("/alerts")).items.reverse().slice(alertsRead);
        alertsRead += alerts.length;
        for (const { title, message, fix } of alerts)
          expect(title + message + fix).not.toMatch(/\{\{|findings\.|reasons\./);
        return {
          alerts: alerts.map((it) => `${it.severity} ${it.type}`).sort(),
          pushes: pushes.splice(0).map((it) => it.body),
        };
      },
    });
  });

  afterEach(async () => {
    server.close();
    await worker.stop();
    monitor.bed.close();
    expect(logged).toEqual([]);
  });

  afterAll(async () => {
    await opened.close();
    database.remove();
  });

  return monitor;
}
