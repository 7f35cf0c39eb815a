import type * as api from "@monitor/core/api/domains";
import { lockUser } from "../accounts/users.ts";
import { applyPlanLimits } from "../billing/limits.ts";
import { transact } from "../db/database.ts";
import { anyOf } from "../db/sql.ts";
import { moveDomain } from "../groups/placements.ts";
import { Refusal } from "../http/refusal.ts";
import type { Input, SignedIn } from "../http/route.ts";
import { rejudgeRegistrations } from "../monitoring/rejudge.ts";
import { checkSoon } from "../monitoring/schedule.ts";
import { authorise } from "./access.ts";

const isGiven = (value: unknown) => value !== undefined;

export function updateDomain(
  { db, user, now }: SignedIn,
  id: string,
  changes: Input<typeof api.updateDomain>["body"],
) {
  const { notes, previousNotes, tags, groupId, position, dynamicAddresses, noWebsite } = changes;
  const manualExpiresAt = changes.manualExpiresAt;
  const configures = [manualExpiresAt, dynamicAddresses, noWebsite].some(isGiven);
  const annotates = [notes, tags].some(isGiven);

  return transact(db, async (trx) => {
    await lockUser(trx, user.id);
    await authorise(trx, user.id, id, configures ? "configure" : annotates ? "annotate" : "read");

    if (configures || annotates) {
      const unedited = notes !== undefined && previousNotes !== undefined && [previousNotes, notes];
      await trx
        .updateTable("domains")
        .set({ notes, tags, manualExpiresAt, dynamicAddresses, noWebsite })
        .where("id", "=", id)
        .$if(unedited !== false, (it) => it.where("notes", "=", anyOf(unedited || [])))
        .returning("id")
        .executeTakeFirstOrThrow(() => new Refusal("edit-conflict", undefined, { field: "notes" }));
    }
    if (isGiven(groupId) || isGiven(position))
      await moveDomain(trx, user.id, id, { groupId, position });
    if (isGiven(manualExpiresAt)) await rejudgeRegistrations(trx, [id], now);
    if (isGiven(dynamicAddresses)) await checkSoon(trx, [id], ["dns"], now);
    if (isGiven(noWebsite)) await checkSoon(trx, [id], ["host"], now);
  });
}

export function updateDomains(
  { db, user, now }: SignedIn,
  { ids, noWebsite }: Input<typeof api.updateDomains>["body"],
) {
  return transact(db, async (trx) => {
    for (const id of ids) await authorise(trx, user.id, id, "configure");
    await trx.updateTable("domains").set({ noWebsite }).where("id", "=", anyOf(ids)).execute();
    await checkSoon(trx, ids, ["host"], now);
  });
}

export function deleteDomain({ db, user, now }: SignedIn, id: string) {
  return transact(db, async (trx) => {
    const owner = await lockUser(trx, user.id);
    await authorise(trx, user.id, id, "administer");
    await trx.deleteFrom("domains").where("id", "=", id).execute();
    await applyPlanLimits(trx, owner, now);
  });
}
