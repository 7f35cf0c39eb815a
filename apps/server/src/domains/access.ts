import { may, type Right } from "@monitor/core/rights";
import type { Db } from "../db/database.ts";
import { notFound, Refusal } from "../http/refusal.ts";

/** A stranger is told that the domain does not exist; a member, that they may not. */
export async function authorise(db: Db, userId: string, domainId: string, right: Right) {
  const domain = await db
    .selectFrom("domainAccess")
    .innerJoin("domains", "domains.id", "domainId")
    .selectAll("domains")
    .select(["role", "invited"])
    .where("userId", "=", userId)
    .where("domainId", "=", domainId)
    .executeTakeFirstOrThrow(notFound);
  if (!may(domain, right)) throw new Refusal("forbidden");
  return domain;
}

export async function authoriseHost(db: Db, userId: string, hostId: string, right: Right) {
  const { domainId } = await db
    .selectFrom("hosts")
    .select("domainId")
    .where("id", "=", hostId)
    .executeTakeFirstOrThrow(notFound);
  return authorise(db, userId, domainId, right);
}
