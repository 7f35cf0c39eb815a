import { type CertificateState, judgeCertificate } from "./certificates/judge.ts";
import type { CertificateObservation } from "./certificates/observation.ts";
import type { HostReport } from "./report.ts";
import { judgeUptime } from "./uptime/judge.ts";
import type { SiteObservation } from "./uptime/observation.ts";
import type { UptimeState } from "./uptime/state.ts";

export interface HostState {
  uptime: UptimeState;
  certificate: CertificateState | null;
}

export interface HostContext {
  now: number;
  intervalMs: number;
  /** The first redirect target that stops visitors and is not watched in its own right. */
  badHop: { host: string; certificate: CertificateObservation } | null;
}

/** One visit judges a host's uptime and its certificate. Without a visit, it has no website. */
export function judgeHost(
  previous: HostState | null,
  visit: SiteObservation | null,
  { now, intervalMs, badHop }: HostContext,
) {
  const uptime = judgeUptime(previous?.uptime ?? null, visit, { now, intervalMs });
  const certificate =
    visit &&
    judgeCertificate(
      previous?.certificate ?? null,
      { own: visit.certificate, hop: visit.hops && badHop },
      { now },
    );
  return {
    ...uptime,
    state: { uptime: uptime.state, certificate: certificate?.state ?? null },
    findings: [...uptime.findings, ...(certificate?.findings ?? [])],
    events: [...uptime.events, ...(certificate?.events ?? [])],
  };
}

export type HostVerdict = ReturnType<typeof judgeHost>;

export function reportHost(name: string, state: HostState | null): HostReport {
  return {
    name,
    state: "unknown",
    lastCheckAt: null,
    lastStatusCode: null,
    lastLatencyMs: null,
    error: null,
    ...state?.uptime.report,
    certificate: state?.certificate?.report ?? null,
  };
}
