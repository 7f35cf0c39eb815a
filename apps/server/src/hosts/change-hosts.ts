import { parseHostLabel } from "@monitor/core/names";
import { lockUser } from "../accounts/users.ts";
import { hostAddress } from "../alerts/wording.ts";
import { applyPlanLimits, enforceHostLimit } from "../billing/limits.ts";
import { type Trx, transact } from "../db/database.ts";
import { authorise, authoriseHost } from "../domains/access.ts";
import { Refusal } from "../http/refusal.ts";
import type { SignedIn } from "../http/route.ts";
import { applyPauses } from "../monitoring/pause.ts";
import { dueNow } from "../monitoring/schedule.ts";

export async function insertHost(
  trx: Trx,
  domain: { id: string; name: string },
  { label, port }: { label: string; port: number },
  now: number,
): Promise<string> {
  const values = { name: hostAddress(label, port, domain.name) };
  const { id } = await trx
    .insertInto("hosts")
    .values({ domainId: domain.id, label, port, createdAt: new Date(now) })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirstOrThrow(
      () => new Refusal("duplicate", "problems.duplicate-name", { field: "label", values }),
    );
  await trx
    .insertInto("checks")
    .values({ kind: "host", domainId: domain.id, hostId: id, ...dueNow(now) })
    .execute();
  return id;
}

export function addHost({ db, user, now }: SignedIn, domainId: string, typed: string) {
  return transact(db, async (trx) => {
    const domain = await authorise(trx, user.id, domainId, "configure");
    const parsed = parseHostLabel(typed, domain.name);
    if (!parsed.ok) throw new Refusal("invalid", `names.${parsed.reason}`, { field: "label" });
    const owner = await lockUser(trx, domain.ownerId);
    const id = await insertHost(trx, domain, parsed, now);
    await enforceHostLimit(trx, owner, domainId);
    await applyPauses(trx, [domainId], now);
    return id;
  });
}

export function pauseHost({ db, user, now }: SignedIn, id: string, paused: boolean) {
  return transact(db, async (trx) => {
    const domain = await authoriseHost(trx, user.id, id, "configure");
    await trx.updateTable("hosts").set({ paused }).where("id", "=", id).execute();
    await applyPauses(trx, [domain.id], now);
  });
}

export function deleteHost({ db, user, now }: SignedIn, id: string) {
  return transact(db, async (trx) => {
    const domain = await authoriseHost(trx, user.id, id, "configure");
    const owner = await lockUser(trx, domain.ownerId);
    await trx.deleteFrom("hosts").where("id", "=", id).execute();
    await applyPlanLimits(trx, owner, now);
  });
}
