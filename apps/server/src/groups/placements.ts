import { sql } from "kysely";
import type { Db, Trx } from "../db/database.ts";
import { Refusal } from "../http/refusal.ts";

/** The domains that a person can see, each with the place that they gave it, if they have. */
export function placedDomains(db: Db, userId: string) {
  return db
    .selectFrom("domainAccess as access")
    .innerJoin("domains", "domains.id", "access.domainId")
    .leftJoin("placements", (join) =>
      join.onRef("placements.domainId", "=", "domains.id").on("placements.userId", "=", userId),
    )
    .where("access.userId", "=", userId);
}

export async function domainIdsIn(db: Db, userId: string, groupId: string | null) {
  const rows = await placedDomains(db, userId)
    .select("domains.id")
    .where("placements.groupId", groupId === null ? "is" : "=", groupId)
    .orderBy("placements.position")
    .orderBy("domains.seq")
    .execute();
  return rows.map(({ id }) => id);
}

export function placeInOrder(
  trx: Trx,
  userId: string,
  groupId: string | null,
  domainIds: string[],
) {
  return sql`
    insert into placements as old (user_id, domain_id, group_id, position)
    select ${userId}, id, ${groupId}, place - 1
    from unnest(${domainIds}::uuid[]) with ordinality as listed(id, place)
    on conflict (user_id, domain_id) do update
    set group_id = excluded.group_id, position = excluded.position
    where (old.group_id, old.position) is distinct from (excluded.group_id, excluded.position)
  `.execute(trx);
}

/** Puts a new domain last, without renumbering the others. The caller has locked the user. */
export async function placeLast(
  trx: Trx,
  userId: string,
  domainId: string,
  groupId: string | null,
) {
  await requireOwnGroup(trx, userId, groupId);
  const position = trx
    .selectFrom("placements")
    .select(sql<number>`coalesce(max(position) + 1, 0)`.as("position"))
    .where("userId", "=", userId)
    .where("groupId", groupId === null ? "is" : "=", groupId);
  await trx.insertInto("placements").values({ userId, domainId, groupId, position }).execute();
}

/** The caller has locked the user. */
export async function moveDomain(
  trx: Trx,
  userId: string,
  domainId: string,
  to: { groupId?: string | null; position?: number },
) {
  const current = await placedDomains(trx, userId)
    .select("groupId")
    .where("domains.id", "=", domainId)
    .executeTakeFirstOrThrow();
  const { groupId = current.groupId, position = Infinity } = to;
  await requireOwnGroup(trx, userId, groupId);
  const others = (await domainIdsIn(trx, userId, groupId)).filter((id) => id !== domainId);
  await placeInOrder(trx, userId, groupId, others.toSpliced(position, 0, domainId));
}

async function requireOwnGroup(trx: Trx, userId: string, groupId: string | null) {
  if (groupId === null) return;
  await trx
    .selectFrom("groups")
    .select("id")
    .where("id", "=", groupId)
    .where("ownerId", "=", userId)
    .executeTakeFirstOrThrow(
      () => new Refusal("not-found", "problems.no-such-group", { field: "groupId" }),
    );
}
