import type { DomainDetail } from "@monitor/core/api/domains";
import type { CheckKind } from "@monitor/core/verdict";
import { openFindingsOf, presentFinding } from "../alerts/open-findings.ts";
import { hostsOf } from "../hosts/read-hosts.ts";
import { notFound } from "../http/refusal.ts";
import type { SignedIn } from "../http/route.ts";
import { selectSummaries, summarise } from "./list-domains.ts";

export async function readDomain(context: SignedIn, id: string): Promise<DomainDetail> {
  const { db, t } = context;
  const { manualExpiresAt, hostOnly, notes, dynamicAddresses, noWebsite, ...row } =
    await selectSummaries(context)
      .select(["manualExpiresAt", "hostOnly", "notes", "dynamicAddresses", "noWebsite"])
      .where("domains.id", "=", id)
      .executeTakeFirstOrThrow(notFound);
  const findings = await openFindingsOf(context, [id]);
  const hosts = await hostsOf(context, id, findings);
  const checks = await db
    .selectFrom("checks")
    .select(["kind", "state"])
    .where("domainId", "=", id)
    .where("kind", "<>", "host")
    .execute();
  const members = await db
    .selectFrom("domainAccess")
    .innerJoin("users", "users.id", "userId")
    .select(["userId", "email", "role", "invited"])
    .where("domainId", "=", id)
    .orderBy("email")
    .execute();

  const reportOf = <Report>(kind: CheckKind) =>
    (checks.find((it) => it.kind === kind)?.state as { report: Report } | null | undefined)
      ?.report ?? null;
  const expected = noWebsite || hostOnly ? [] : (["", "www"] as const);
  return {
    ...summarise(context, row, findings),
    registration: reportOf("registration"),
    dns: reportOf("dns"),
    email: reportOf("mail"),
    hosts,
    findings: findings.map((it) => presentFinding(t, it)),
    missingHosts: expected.filter((label) => !hosts.some((host) => host.label === label)),
    members: members.map(({ invited, ...member }) => ({
      ...member,
      status: invited ? "invited" : "active",
    })),
    manualExpiresAt: manualExpiresAt?.toISOString() ?? null,
    hostOnly,
    notes,
    dynamicAddresses,
    noWebsite,
  };
}
