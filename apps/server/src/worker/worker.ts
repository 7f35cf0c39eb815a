import { setTimeout as sleep } from "node:timers/promises";
import { SECOND } from "@monitor/core/time";
import type { Network } from "@monitor/probes/network/network";
import { type Trx, transact } from "../db/database.ts";
import { type Attempt, deliver, dispatchNotifications } from "../delivery/deliver.ts";
import type { PushSender } from "../delivery/push-sender.ts";
import { createBatcher } from "../monitoring/batcher.ts";
import { type Claim, dispatchChecks, dispatchLookups } from "../monitoring/dispatch.ts";
import { recordOwnNetwork, restoreWitnesses } from "../monitoring/own-network.ts";
import { createProbes } from "../monitoring/probes.ts";
import type { Result } from "../monitoring/result.ts";
import { runChecks } from "../monitoring/run-checks.ts";
import { storeResults } from "../monitoring/store.ts";
import type { Services } from "../services.ts";
import { createHousekeeping } from "./housekeeping.ts";
import { type Loop, startLoop } from "./loop.ts";
import { openQueue } from "./queue.ts";

const CHECKS_PER_JOB = 200;
const MAX_CHECKS_AT_ONCE = 4000;
const JOBS_PER_STEP = 10;
const BUSY_REST_MS = 200;
const IDLE_REST_MS = SECOND;
const STOP_GRACE_MS = 3 * SECOND;

type JobData = { checks: Claim[] } | { notifications: Attempt[] };

export interface WorkerOptions {
  network: Network;
  pushSender: PushSender;
  /** How long results are gathered before they are stored together. */
  gatherMs?: number;
}

export interface Worker {
  start(): void;
  /** Looks for due work now instead of within a second. */
  wake(): void;
  /** Instead of `start`: works until nothing is due at the clock's present time. */
  drain(): Promise<void>;
  stop(): Promise<void>;
}

export async function createWorker(
  services: Services,
  { network, pushSender, gatherMs = 200 }: WorkerOptions,
): Promise<Worker> {
  const { db, clock, settings, log } = services;
  const probes = createProbes(network, settings);
  const saveWitnesses = await restoreWitnesses(db, probes.site.witnesses);
  const keepHouse = createHousekeeping(services);

  const store = createBatcher(gatherMs, (results: Result[]) =>
    transact(db, async (trx) => {
      const now = clock.now();
      await recordOwnNetwork(trx, await storeResults(trx, results, now), now);
    }),
  );

  let checksUnderWay = 0;
  const queue = await openQueue<JobData>(services, async (job) => {
    if ("notifications" in job) return deliver(services, pushSender, job.notifications);
    let left = job.checks.length;
    checksUnderWay += left;
    await runChecks(services, probes, job.checks, (result) => {
      left--;
      checksUnderWay--;
      return store(result);
    }).finally(() => {
      checksUnderWay -= left;
    });
  });
  const enqueueChecks = (trx: Trx, checks: Claim[]) => queue.send(trx, { checks });

  /** Tells how much it set going. */
  async function step(): Promise<number> {
    await keepHouse();
    await saveWitnesses();
    const room = Math.min(CHECKS_PER_JOB, MAX_CHECKS_AT_ONCE - checksUnderWay);
    const checks = room > 0 ? await dispatchChecks(services, room, enqueueChecks) : 0;
    await dispatchNotifications(services, (trx, notifications) =>
      queue.send(trx, { notifications }),
    );
    return checks + (await queue.startJobs(JOBS_PER_STEP));
  }

  // A loop of its own, since it may have to wait for IANA's list of registries.
  const lookupStep = () => dispatchLookups(services, probes, enqueueChecks);

  let loops: Loop[] = [];
  const loopOver = (work: () => Promise<number>) =>
    startLoop(() =>
      work().then(
        (amount) => (amount > CHECKS_PER_JOB / 4 ? BUSY_REST_MS : IDLE_REST_MS),
        (err) => {
          log.error({ err }, "The worker could not look for due work");
          return IDLE_REST_MS;
        },
      ),
    );

  return {
    start() {
      loops = [loopOver(lookupStep), loopOver(step)];
    },
    wake() {
      for (const loop of loops) loop.wake();
    },
    async drain() {
      await keepHouse();
      while ((await lookupStep()) + (await step()) > 0) await queue.idle();
    },
    async stop() {
      const finished = Promise.all(loops.map((loop) => loop.stop())).then(queue.idle);
      // Whatever is still under way then is taken over, like a dead worker's.
      await Promise.race([finished, sleep(STOP_GRACE_MS, undefined, { ref: false })]);
      await queue.stop();
    },
  };
}
