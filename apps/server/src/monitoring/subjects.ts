import type { InferResult } from "kysely";
import type { Db } from "../db/database.ts";

/** Checks with all that running them needs. */
export function selectSubjects(db: Db) {
  return db
    .selectFrom("checks")
    .innerJoin("domains", "domains.id", "checks.domainId")
    .innerJoin("users", "users.id", "domains.ownerId")
    .leftJoin("hosts", "hosts.id", "checks.hostId")
    .select([
      "checks.id",
      "checks.seq",
      "kind",
      "checks.domainId",
      "hostId",
      "state",
      "label",
      "port",
    ])
    .select([
      "domains.name as domain",
      "ownerId",
      "manualExpiresAt",
      "dynamicAddresses",
      "noWebsite",
    ])
    .select(["plan", "reminderDays"])
    .select((eb) =>
      eb
        .exists(eb.selectFrom("findings").whereRef("findings.checkId", "=", "checks.id"))
        .as("hadFindings"),
    );
}

export type Subject = InferResult<ReturnType<typeof selectSubjects>>[number];

export const registrationOf = ({ domain, manualExpiresAt, reminderDays }: Subject) => ({
  domain,
  manualExpiresAt: manualExpiresAt?.toISOString() ?? null,
  horizonDays: Math.max(0, ...reminderDays),
});
