import { MINUTE, SECOND } from "@monitor/core/time";
import { translatorFor } from "@monitor/messages/translator";
import { sql } from "kysely";
import { alertsSeenBy } from "../alerts/feed.ts";
import { type Trx, transact } from "../db/database.ts";
import { anyOf } from "../db/sql.ts";
import type { Services } from "../services.ts";
import { composePush } from "./compose.ts";
import type { PushSender } from "./push-sender.ts";

const RETRY_DELAYS_MS = [10 * SECOND, MINUTE, 15 * MINUTE];
const LEASE_MS = 2 * MINUTE;
const PER_JOB = 200;

export interface Attempt {
  id: number;
  attempts: number;
}

/** Hands out each person's oldest unsent notification, so a recovery never overtakes its outage. */
export function dispatchNotifications(
  { db, clock }: Services,
  enqueue: (trx: Trx, attempts: Attempt[]) => Promise<void>,
) {
  const now = clock.now();
  return transact(db, async (trx) => {
    const { rows } = await sql<Attempt>`
      update notifications set attempts = attempts + 1, due_at = ${new Date(now + LEASE_MS)}
      where id = any(array(
        select id from notifications as due
        where due_at <= ${new Date(now)} and not exists (
          select from notifications as earlier
          where earlier.user_id = due.user_id and earlier.id < due.id and earlier.due_at is not null
        )
        limit ${PER_JOB} for no key update skip locked
      ))
      returning id, attempts`.execute(trx);
    if (rows.length > 0) await enqueue(trx, rows);
  });
}

export async function deliver(services: Services, sender: PushSender, attempts: Attempt[]) {
  await Promise.all(attempts.map((attempt) => deliverOne(services, sender, attempt)));
}

async function deliverOne(
  { db, clock, log }: Services,
  sender: PushSender,
  { id, attempts }: Attempt,
) {
  const user = await db
    .selectFrom("notifications")
    .innerJoin("users", "users.id", "userId")
    .selectAll("users")
    .select("alertIds")
    .where("notifications.id", "=", id)
    .where("attempts", "=", attempts)
    .where("dueAt", "is not", null)
    .executeTakeFirst();
  if (!user) return;

  const alerts = await alertsSeenBy(db, user)
    .leftJoin("domains", "domains.id", "alerts.domainId")
    .leftJoin("hosts", "hosts.id", "alerts.hostId")
    .select([
      "alerts.id",
      "alerts.domainId",
      "code",
      "severity",
      "params",
      "name as domain",
      "label",
      "port",
    ])
    .where("alerts.id", "=", anyOf(user.alertIds))
    .orderBy("alerts.seq")
    .execute();
  const push = composePush(translatorFor(user.locale), alerts);

  const notification = db.updateTable("notifications").where("id", "=", id);
  try {
    if (push) await sender.send(user.id, push);
  } catch (err) {
    const delay = RETRY_DELAYS_MS[attempts - 1];
    log.warn({ err, notification: id, willRetry: delay !== undefined }, "A push failed");
    await notification.set({ dueAt: delay ? new Date(clock.now() + delay) : null }).execute();
    return;
  }
  await notification.set({ dueAt: null, sentAt: new Date(clock.now()) }).execute();
}
