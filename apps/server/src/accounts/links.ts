import { MINUTE } from "@monitor/core/time";
import type { Db } from "../db/database.ts";
import { Refusal } from "../http/refusal.ts";
import { hashSecret, newSecret } from "./secrets.ts";

export const LINK_LIFETIME_MINUTES = 15;

export async function createLink(db: Db, userId: string, publicUrl: string, now: number) {
  const { token, tokenHash } = newSecret();
  const expiresAt = new Date(now + LINK_LIFETIME_MINUTES * MINUTE);
  await db.insertInto("signInLinks").values({ tokenHash, userId, expiresAt }).execute();
  // A fragment is never sent to a server, so the token stays out of logs and referrers.
  return `${publicUrl}/sign-in#token=${token}`;
}

/** Uses a link up, and gives the id of its user. */
export async function redeemLink(db: Db, token: string, now: number): Promise<string> {
  const { userId } = await db
    .deleteFrom("signInLinks")
    .where("tokenHash", "=", hashSecret(token))
    .where("expiresAt", ">", new Date(now))
    .returning("userId")
    .executeTakeFirstOrThrow(() => new Refusal("link-expired"));
  return userId;
}
