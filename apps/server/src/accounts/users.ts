import type { User } from "@monitor/core/api/account";
import { DEFAULT_REMINDER_DAYS, type Plan } from "@monitor/core/plans";
import type { Selectable } from "kysely";
import type { Db, Trx } from "../db/database.ts";
import type { Schema } from "../db/schema.ts";

export type UserRow = Selectable<Schema["users"]>;

/** Gives nothing if the address is taken. */
export function createUser(db: Db, email: string, plan: Plan, now: number) {
  return db
    .insertInto("users")
    .values({
      email,
      emailVerified: true,
      plan,
      reminderDays: DEFAULT_REMINDER_DAYS,
      createdAt: new Date(now),
    })
    .onConflict((conflict) => conflict.column("email").doNothing())
    .returningAll()
    .executeTakeFirst();
}

/** Makes changes to one person's limits and order take turns. */
export function lockUser(trx: Trx, userId: string): Promise<UserRow> {
  return trx
    .selectFrom("users")
    .selectAll()
    .where("id", "=", userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export function presentUser(user: UserRow): User {
  const { id, email, locale, theme, plan, trialUsed, reminderDays } = user;
  return {
    id,
    email,
    locale,
    theme,
    plan,
    trialUsed,
    reminderDays,
    planExpiresAt: user.planExpiresAt?.toISOString() ?? null,
    createdAt: user.createdAt.toISOString(),
  };
}
