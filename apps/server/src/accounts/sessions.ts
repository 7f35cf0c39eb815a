import { DAY, HOUR } from "@monitor/core/time";
import type { Db } from "../db/database.ts";
import type { Schema } from "../db/schema.ts";
import { Refusal } from "../http/refusal.ts";
import { hashSecret, newSecret } from "./secrets.ts";
import type { UserRow } from "./users.ts";

const IDLE_LIFETIME_MS = 90 * DAY;

type SessionKind = Schema["sessions"]["kind"];

export interface Caller {
  user: UserRow;
  sessionId: string;
}

/** An API token lasts until it is revoked. */
const expiryOf = (kind: SessionKind, now: number) =>
  kind === "api" ? null : new Date(now + IDLE_LIFETIME_MS);

export async function startSession(db: Db, userId: string, kind: SessionKind, now: number) {
  const { token, tokenHash } = newSecret();
  const createdAt = new Date(now);
  await db
    .insertInto("sessions")
    .values({
      userId,
      tokenHash,
      kind,
      createdAt,
      lastUsedAt: createdAt,
      expiresAt: expiryOf(kind, now),
    })
    .execute();
  return token;
}

export async function authenticate(
  db: Db,
  token: string | undefined,
  now: number,
): Promise<Caller> {
  const found =
    token &&
    (await db
      .selectFrom("sessions")
      .innerJoin("users", "users.id", "sessions.userId")
      .selectAll("users")
      .select(["sessions.id as sessionId", "kind", "lastUsedAt"])
      .where("tokenHash", "=", hashSecret(token))
      .where((eb) => eb("expiresAt", "is", null).or("expiresAt", ">", new Date(now)))
      .executeTakeFirst());
  if (!found) throw new Refusal("unauthenticated");

  const { sessionId, kind, lastUsedAt, ...user } = found;
  // Not on every request, which would make each read a write.
  if (now - lastUsedAt.getTime() > HOUR) {
    await db
      .updateTable("sessions")
      .set({ lastUsedAt: new Date(now), expiresAt: expiryOf(kind, now) })
      .where("id", "=", sessionId)
      .execute();
  }
  return { user, sessionId };
}
