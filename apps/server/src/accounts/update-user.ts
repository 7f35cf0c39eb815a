import type { updateMe } from "@monitor/core/api/account";
import { transact } from "../db/database.ts";
import { Refusal } from "../http/refusal.ts";
import type { Input, SignedIn } from "../http/route.ts";
import { rejudgeRegistrations } from "../monitoring/rejudge.ts";
import { lockUser, type UserRow } from "./users.ts";

const UNIQUE_VIOLATION = "23505";

export function updateUser(
  { db, user, now }: SignedIn,
  changes: Input<typeof updateMe>["body"],
): Promise<UserRow> {
  return transact(db, async (trx) => {
    const { email, emailVerified } = await lockUser(trx, user.id);
    const updated = await trx
      .updateTable("users")
      // Only the operator or a provider can vouch for an address.
      .set({ ...changes, emailVerified: emailVerified && (changes.email ?? email) === email })
      .where("id", "=", user.id)
      .returningAll()
      .executeTakeFirstOrThrow()
      .catch((error) => {
        if (error.code !== UNIQUE_VIOLATION) throw error;
        throw new Refusal("duplicate", "problems.duplicate-email", { field: "email" });
      });

    if (changes.reminderDays) {
      const domains = await trx
        .selectFrom("domainAccess")
        .select("domainId")
        .where("userId", "=", user.id)
        .execute();
      await rejudgeRegistrations(
        trx,
        domains.map(({ domainId }) => domainId),
        now,
      );
    }
    return updated;
  });
}
