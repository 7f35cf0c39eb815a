import type { Host, HostDetail } from "@monitor/core/api/hosts";
import { badgeOf } from "@monitor/core/badge";
import { type HostState, reportHost } from "@monitor/core/host";
import { type OpenFindingRow, openFindingsOf, presentFinding } from "../alerts/open-findings.ts";
import { hostAddress } from "../alerts/wording.ts";
import { authoriseHost } from "../domains/access.ts";
import { notFound } from "../http/refusal.ts";
import type { SignedIn } from "../http/route.ts";

const LISTED_CERTIFICATES = 10;

export async function hostsOf(
  { db, now }: SignedIn,
  domainId: string,
  findings: OpenFindingRow[],
): Promise<Host[]> {
  const rows = await db
    .selectFrom("hosts")
    .innerJoin("domains", "domains.id", "hosts.domainId")
    .innerJoin("checks", "checks.hostId", "hosts.id")
    .select(["hosts.id", "label", "port", "paused", "name", "state", "dueAt", "knownUntil"])
    .where("hosts.domainId", "=", domainId)
    .orderBy("hosts.seq")
    .execute();
  const findingsByHost = Map.groupBy(findings, ({ hostId }) => hostId);

  return rows.map(({ name, state, dueAt, knownUntil, ...host }) => {
    const known = knownUntil !== null && knownUntil.getTime() >= now;
    const report = reportHost(hostAddress(host.label, host.port, name), state as HostState | null);
    return {
      ...host,
      ...report,
      domainId,
      state: known ? report.state : "unknown",
      status: dueAt ? badgeOf(findingsByHost.get(host.id) ?? [], known) : "paused",
    };
  });
}

export async function readHost(context: SignedIn, id: string): Promise<HostDetail> {
  const { db, user, t } = context;
  const domain = await authoriseHost(db, user.id, id, "read");
  const findings = (await openFindingsOf(context, [domain.id])).filter((it) => it.hostId === id);
  const host = (await hostsOf(context, domain.id, findings)).find((it) => it.id === id);
  if (!host) throw notFound();
  const certificates = await db
    .selectFrom("certificates")
    .select(["report", "firstSeenAt"])
    .where("hostId", "=", id)
    .orderBy("firstSeenAt", "desc")
    .limit(LISTED_CERTIFICATES)
    .execute();
  return {
    ...host,
    findings: findings.map((it) => presentFinding(t, it)),
    certificates: certificates.map((it) => ({
      ...it.report,
      firstSeenAt: it.firstSeenAt.toISOString(),
    })),
  };
}
