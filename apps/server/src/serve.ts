import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { createAdaptorServer } from "@hono/node-server";
import { API_PREFIX } from "@monitor/core/api/endpoint";
import type { Network } from "@monitor/probes/network/network";
import { createLink, LINK_LIFETIME_MINUTES } from "./accounts/links.ts";
import { createUser } from "./accounts/users.ts";
import { logPushSender } from "./delivery/push-sender.ts";
import { createApp } from "./http/app.ts";
import { OperatorError } from "./operator-error.ts";
import { openServices } from "./services.ts";
import { publicUrlOf, type Settings } from "./settings.ts";
import { createWorker } from "./worker/worker.ts";

const FIRST_ACCOUNT = "owner@localhost";

/** A worker alone. */
export async function work(settings: Settings, network: Network) {
  const services = await openServices(settings, { clock: network.clock, exclusive: true });
  const worker = await createWorker(services, { network, pushSender: logPushSender(services.log) });
  worker.start();
  return { services, worker, close: () => worker.stop().finally(services.close) };
}

/** The API and a worker in one process. */
export async function serve(settings: Settings, network: Network) {
  const { services, worker, close } = await work(settings, network);
  const { db, clock } = services;
  const server = createAdaptorServer(createApp({ ...services, wakeWorker: worker.wake }));
  await once(server.listen(settings.port, settings.host), "listening").catch(async (error) => {
    await close();
    const cause =
      error.code === "EADDRINUSE" ? "the port is in use. Set PORT to another" : error.message;
    throw new OperatorError(`Cannot listen on ${settings.host}:${settings.port}: ${cause}.`);
  });

  const anyone = await db.selectFrom("users").select("id").limit(1).executeTakeFirst();
  const owner = !anyone && (await createUser(db, FIRST_ACCOUNT, "unlimited", clock.now()));
  const url = publicUrlOf({ ...settings, port: (server.address() as AddressInfo).port });
  const lines = [
    `The app is at ${url} and its API at ${url}${API_PREFIX}`,
    owner && `Sign in as ${FIRST_ACCOUNT} within ${LINK_LIFETIME_MINUTES} minutes:`,
    owner && `  ${await createLink(db, owner.id, url, clock.now())}`,
    "For a new sign-in link, run: domain-monitor user link EMAIL",
    "To reach it from elsewhere, set HOST=0.0.0.0 and MONITOR_PUBLIC_URL, behind HTTPS.",
  ];
  console.log(lines.filter(Boolean).join("\n"));

  return {
    services,
    close() {
      server.close();
      return close();
    },
  };
}
