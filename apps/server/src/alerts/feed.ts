import type { Alert, AlertFilter } from "@monitor/core/api/alerts";
import { type ExpressionBuilder, sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import type { UserRow } from "../accounts/users.ts";
import type { Db } from "../db/database.ts";
import type { Schema } from "../db/schema.ts";
import { type PageQuery, pageFrom } from "../http/paging.ts";
import { notFound } from "../http/refusal.ts";
import type { SignedIn } from "../http/route.ts";
import { word } from "./wording.ts";

export function alertsSeenBy(
  db: Db,
  user: UserRow,
  { domainId, severity, type }: AlertFilter = {},
) {
  const domains = db.selectFrom("domainAccess").select("domainId").where("userId", "=", user.id);
  let alerts = db
    .selectFrom("alerts")
    .where((eb) => eb("alerts.userId", "is", null).or("alerts.userId", "=", user.id))
    .where((eb) =>
      eb.or([
        eb("alerts.domainId", "=", sql<string>`any(array(${domains}))`),
        eb("alerts.domainId", "is", null).and("alerts.createdAt", ">=", user.createdAt),
      ]),
    );
  if (domainId) alerts = alerts.where("alerts.domainId", "=", domainId);
  if (severity) alerts = alerts.where("alerts.severity", "=", severity);
  if (type) alerts = alerts.where("alerts.code", "=", type);
  return alerts;
}

export const unacknowledgedBy = (userId: string) => (eb: ExpressionBuilder<Schema, "alerts">) =>
  eb.not(
    eb.exists(
      eb
        .selectFrom("acknowledgements")
        .whereRef("alertId", "=", "alerts.id")
        .where("acknowledgements.userId", "=", userId),
    ),
  );

export async function listAlerts({ db, user, t }: SignedIn, query: AlertFilter & PageQuery) {
  const rows = await alertsSeenBy(db, user, query)
    .leftJoin("domains", "domains.id", "alerts.domainId")
    .leftJoin("hosts", "hosts.id", "alerts.hostId")
    .selectAll("alerts")
    .select(["domains.name as domain", "label", "port"])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom("acknowledgements as read")
          .innerJoin("users", "users.id", "read.userId")
          .select(["users.id", "email", "read.createdAt as at"])
          .whereRef("alertId", "=", "alerts.id")
          // Strangers share an alert that has no domain, and must not learn of each other.
          .where((inner) => inner("alerts.domainId", "is not", null).or("users.id", "=", user.id))
          .orderBy("read.createdAt"),
      ).as("readers"),
    )
    .$if(query.cursor !== undefined, (it) => it.where("alerts.seq", "<", Number(query.cursor)))
    .orderBy("alerts.seq", "desc")
    .limit(query.limit + 1)
    .execute();

  const { items, next } = pageFrom(rows, query.limit, ({ seq }) => seq);
  const alerts = items.map(
    (row): Alert => ({
      id: row.id,
      type: row.code,
      ...word(t, row),
      domainId: row.domainId,
      domain: row.domain,
      hostId: row.hostId,
      createdAt: row.createdAt.toISOString(),
      resolvedAt: row.resolvedAt?.toISOString() ?? null,
      acknowledged: row.readers.some(({ id }) => id === user.id),
      acknowledgedBy: row.readers.map(({ id }) => id),
      acknowledgements: row.readers.map(({ id, email, at }) => ({
        userId: id,
        email,
        at: new Date(at).toISOString(),
      })),
    }),
  );
  return { items: alerts, next };
}

export function countUnread({ db, user }: SignedIn) {
  return alertsSeenBy(db, user)
    .select((eb) => eb.fn.countAll<number>().as("count"))
    .where("severity", "<>", "info")
    .where("resolvedAt", "is", null)
    .where(unacknowledgedBy(user.id))
    .executeTakeFirstOrThrow();
}

export async function acknowledgeOne(context: SignedIn, id: string) {
  const seq = await seqOf(context, id);
  await acknowledge(context, alertsSeenBy(context.db, context.user).where("seq", "=", seq));
}

export async function acknowledgeAll(
  context: SignedIn,
  { upTo, ...filter }: AlertFilter & { upTo?: string },
) {
  const alerts = alertsSeenBy(context.db, context.user, filter);
  await acknowledge(context, upTo ? alerts.where("seq", "<=", await seqOf(context, upTo)) : alerts);
}

async function seqOf({ db, user }: SignedIn, id: string): Promise<number> {
  const { seq } = await alertsSeenBy(db, user)
    .select("seq")
    .where("id", "=", id)
    .executeTakeFirstOrThrow(notFound);
  return seq;
}

function acknowledge({ db, user, now }: SignedIn, alerts: ReturnType<typeof alertsSeenBy>) {
  return db
    .insertInto("acknowledgements")
    .columns(["alertId", "userId", "createdAt"])
    .expression(
      alerts.select((eb) => ["id", eb.val(user.id).as("reader"), eb.val(new Date(now)).as("at")]),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
