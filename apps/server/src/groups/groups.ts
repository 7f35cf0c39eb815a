import type { Group } from "@monitor/core/api/groups";
import { sql } from "kysely";
import { lockUser } from "../accounts/users.ts";
import { type Db, type Trx, transact } from "../db/database.ts";
import { notFound, Refusal } from "../http/refusal.ts";
import type { SignedIn } from "../http/route.ts";
import { domainIdsIn, placeInOrder } from "./placements.ts";

const MAX_GROUPS = 2000;

export function groupsOf(db: Db, ownerId: string): Promise<Group[]> {
  return db
    .selectFrom("groups")
    .select(["id", "name", "position"])
    .where("ownerId", "=", ownerId)
    .orderBy("position")
    .execute();
}

export function addGroup(context: SignedIn, name: string): Promise<Group> {
  return changeGroups(context, async (trx, groups) => {
    if (groups.length >= MAX_GROUPS) {
      throw new Refusal("invalid", "problems.too-many-groups", { values: { count: MAX_GROUPS } });
    }
    refuseTaken(name, groups);
    return trx
      .insertInto("groups")
      .values({ ownerId: context.user.id, name, position: groups.length })
      .returning(["id", "name", "position"])
      .executeTakeFirstOrThrow();
  });
}

export function updateGroup(
  context: SignedIn,
  id: string,
  changes: { name?: string; position?: number },
): Promise<Group> {
  return changeGroups(context, async (trx, groups) => {
    const { group, others } = takeOut(id, groups);
    const { name = group.name, position = group.position } = changes;
    refuseTaken(name, others);
    await trx.updateTable("groups").set({ name }).where("id", "=", id).execute();
    await renumber(trx, others.toSpliced(position, 0, group));
    return { id, name, position: Math.min(position, others.length) };
  });
}

export function deleteGroup(context: SignedIn, id: string): Promise<void> {
  const userId = context.user.id;
  return changeGroups(context, async (trx, groups) => {
    const { others } = takeOut(id, groups);
    const ungrouped = [
      ...(await domainIdsIn(trx, userId, null)),
      ...(await domainIdsIn(trx, userId, id)),
    ];
    await placeInOrder(trx, userId, null, ungrouped);
    await trx.deleteFrom("groups").where("id", "=", id).execute();
    await renumber(trx, others);
  });
}

function changeGroups<T>(
  { db, user }: SignedIn,
  change: (trx: Trx, groups: Group[]) => Promise<T>,
) {
  return transact(db, async (trx) => {
    await lockUser(trx, user.id);
    return change(trx, await groupsOf(trx, user.id));
  });
}

function takeOut(id: string, groups: Group[]) {
  const group = groups.find((it) => it.id === id);
  if (!group) throw notFound();
  return { group, others: groups.filter((it) => it !== group) };
}

function refuseTaken(name: string, groups: Group[]): void {
  if (groups.some((group) => group.name.toLowerCase() === name.toLowerCase())) {
    throw new Refusal("duplicate", "problems.duplicate-group", { field: "name", values: { name } });
  }
}

function renumber(trx: Trx, groups: Group[]) {
  return sql`
    update groups set position = listed.place - 1
    from unnest(${groups.map(({ id }) => id)}::uuid[]) with ordinality as listed(id, place)
    where groups.id = listed.id and position <> listed.place - 1`.execute(trx);
}
