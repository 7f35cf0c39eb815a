import { explainedAmong } from "@monitor/core/alerting";
import type { MonitorStatus } from "@monitor/core/api/monitor";
import { badgeOf } from "@monitor/core/badge";
import { worstFirst } from "@monitor/core/findings";
import { reportHost } from "@monitor/core/host";
import { hostName } from "@monitor/core/names";
import { DEFAULT_REMINDER_DAYS } from "@monitor/core/plans";
import type { DomainReport } from "@monitor/core/report";
import { MINUTE } from "@monitor/core/time";
import { wordFinding } from "@monitor/messages/findings";
import { translatorFor } from "@monitor/messages/translator";
import { checkDns, checkHost, checkMail, checkRegistration } from "./checks.ts";
import type { Probes } from "./probes.ts";

interface Inspected {
  name: string;
  label: string;
  hostOnly: boolean;
}

/** Runs every check once, with no history and no database. */
export async function inspectDomain(
  probes: Probes,
  { name: domain, label, hostOnly }: Inspected,
): Promise<{ report: DomainReport; network: MonitorStatus["network"] }> {
  const horizonDays = Math.max(...DEFAULT_REMINDER_DAYS);
  const [hosts, registration, dns, mail] = await Promise.all([
    inspectHosts(probes, { name: domain, label, hostOnly }),
    hostOnly
      ? null
      : checkRegistration(probes, null, { domain, manualExpiresAt: null, horizonDays }),
    hostOnly
      ? null
      : checkDns(probes, null, { domain, dynamicAddresses: false, confirmAtOnce: true }),
    hostOnly ? null : checkMail(probes, null, { domain }),
  ]);

  const verdicts = [
    ...[registration, dns, mail].flatMap((verdict) => (verdict ? { ...verdict, host: null } : [])),
    ...hosts,
  ];
  const found = verdicts.flatMap(({ findings, host }) => findings.map((it) => ({ ...it, host })));
  const isExplained = explainedAmong(found);
  const findings = found.filter((it) => !isExplained(it)).sort(worstFirst);
  const t = translatorFor(null);

  return {
    network: hosts.find(({ monitor }) => monitor && monitor !== "ok")?.monitor ?? "ok",
    report: {
      name: domain,
      status: badgeOf(
        findings,
        verdicts.every(({ known }) => known),
      ),
      registration: registration?.state.report ?? null,
      dns: dns?.state.report ?? null,
      email: mail?.state.report ?? null,
      hosts: hosts.map(({ host, state }) => reportHost(host, state)),
      findings: findings.map(({ key: _, ...it }) => ({
        ...it,
        ...wordFinding(t, { ...it, domain }),
      })),
    },
  };
}

async function inspectHosts(probes: Probes, { name, label, hostOnly }: Inspected) {
  const labels = new Set([""]);
  if (!hostOnly && (await hasAddress(probes, hostName("www", name)))) labels.add("www");
  const names = [...labels.add(label)].map((it) => hostName(it, name));
  const isWatched = async (host: string) => names.includes(host);

  return Promise.all(
    names.map(async (host) => {
      const subject = { name: host, port: 443, intervalMs: MINUTE, noWebsite: false, isWatched };
      const first = await checkHost(probes, null, subject);
      const unconfirmed = first.recheckInMs !== undefined && first.monitor !== "no-resolver";
      return { host, ...(unconfirmed ? await checkHost(probes, first.state, subject) : first) };
    }),
  );
}

async function hasAddress({ network: { resolver } }: Probes, host: string): Promise<boolean> {
  const lookups = await Promise.allSettled([resolver.a(host), resolver.aaaa(host)]);
  return lookups.some((it) => it.status === "fulfilled" && it.value.records.length > 0);
}
