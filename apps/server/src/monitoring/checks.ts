import type { MonitorStatus } from "@monitor/core/api/monitor";
import { stopsVisitors } from "@monitor/core/certificates/judge";
import { type DnsState, judgeDns } from "@monitor/core/dns/judge";
import { type HostState, type HostVerdict, judgeHost } from "@monitor/core/host";
import { judgeMail, type MailState } from "@monitor/core/mail/judge";
import {
  judgeRegistration,
  needsRegistrar,
  type RegistrationState,
} from "@monitor/core/registration/judge";
import type { Verdict } from "@monitor/core/verdict";
import { probeDns } from "@monitor/probes/dns/probe";
import { probeMail } from "@monitor/probes/mail/probe";
import type { Probes } from "./probes.ts";

// Each check is its probe and then its judge. The worker and the `check` command both run these.

export interface RegistrationSubject {
  domain: string;
  manualExpiresAt: string | null;
  horizonDays: number;
}

export async function checkRegistration(
  { registration, network: { clock } }: Probes,
  previous: RegistrationState | null,
  { domain, manualExpiresAt, horizonDays }: RegistrationSubject,
) {
  const seen = await registration.lookUp(domain, (record) =>
    needsRegistrar(previous, record, clock.now()),
  );
  const verdict = judgeRegistration(previous, seen, {
    now: clock.now(),
    manualExpiresAt,
    horizonDays,
  });
  return { ...verdict, retryAfterMs: "retryAfterMs" in seen ? seen.retryAfterMs : undefined };
}

export interface DnsSubject {
  domain: string;
  dynamicAddresses: boolean;
  confirmAtOnce?: boolean;
}

export async function checkDns(
  { network }: Probes,
  previous: DnsState | null,
  { domain, ...options }: DnsSubject,
): Promise<Verdict<DnsState>> {
  const seen = await probeDns(network, domain);
  return judgeDns(previous, seen, { now: network.clock.now(), ...options });
}

export async function checkMail(
  { network }: Probes,
  previous: MailState | null,
  { domain }: { domain: string },
): Promise<Verdict<MailState>> {
  const seen = await probeMail(network, domain);
  return judgeMail(previous, seen, { now: network.clock.now() });
}

export interface HostSubject {
  name: string;
  port: number;
  intervalMs: number;
  noWebsite: boolean;
  /** Whether another check already reports on that host's certificate. */
  isWatched(host: string): Promise<boolean>;
}

export async function checkHost(
  { site, network: { clock } }: Probes,
  previous: HostState | null,
  { name, port, intervalMs, noWebsite, isWatched }: HostSubject,
): Promise<HostVerdict & { monitor: MonitorStatus["network"] | null }> {
  const visit = noWebsite ? null : await site.probe({ name, port });
  const now = clock.now();
  const stop = visit?.hops?.find(({ certificate }) => stopsVisitors(certificate, now));
  const badHop = stop && !(await isWatched(stop.host)) ? stop : null;
  return {
    ...judgeHost(previous, visit, { now, intervalMs, badHop }),
    monitor: visit?.monitor ?? null,
  };
}
