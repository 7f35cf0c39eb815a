import type * as api from "@monitor/core/api/domains";
import { parseDomainName } from "@monitor/core/names";
import { DOMAIN_CHECK_KINDS } from "@monitor/core/verdict";
import { lockUser } from "../accounts/users.ts";
import { enforceDomainLimit } from "../billing/limits.ts";
import { transact } from "../db/database.ts";
import { placeLast } from "../groups/placements.ts";
import { insertHost } from "../hosts/change-hosts.ts";
import { Refusal } from "../http/refusal.ts";
import type { Input, SignedIn } from "../http/route.ts";
import { dueNow } from "../monitoring/schedule.ts";

export async function addDomain(
  { db, user, now }: SignedIn,
  { name: typed, groupId = null, ...annotations }: Input<typeof api.addDomain>["body"],
): Promise<string> {
  const parsed = parseDomainName(typed);
  if (!parsed.ok) throw new Refusal("invalid", `names.${parsed.reason}`, { field: "name" });
  const { name, label, hostOnly } = parsed;

  return transact(db, async (trx) => {
    const owner = await lockUser(trx, user.id);
    const { id } = await trx
      .insertInto("domains")
      .values({ ownerId: owner.id, name, hostOnly, ...annotations, createdAt: new Date(now) })
      .onConflict((conflict) => conflict.columns(["ownerId", "name"]).doNothing())
      .returning("id")
      .executeTakeFirstOrThrow(
        () =>
          new Refusal("duplicate", "problems.duplicate-name", { field: "name", values: { name } }),
      );
    await enforceDomainLimit(trx, owner);
    await placeLast(trx, owner.id, id, groupId);

    if (!hostOnly) {
      const checks = DOMAIN_CHECK_KINDS.map((kind) => ({ kind, domainId: id, ...dueNow(now) }));
      await trx.insertInto("checks").values(checks).execute();
    }
    for (const each of new Set(["", label]))
      await insertHost(trx, { id, name }, { label: each, port: 443 }, now);
    return id;
  });
}
