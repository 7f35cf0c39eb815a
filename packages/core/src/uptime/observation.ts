import type { MonitorStatus } from "../api/monitor.ts";
import type { CertificateObservation } from "../certificates/observation.ts";
import type { FailureReason } from "../failures.ts";

export type SiteOutcome =
  | { answered: true; statusCode: number; latencyMs: number; challenged: boolean }
  | { answered: false; reason: FailureReason };

export interface SiteObservation {
  outcome: SiteOutcome;
  /** The redirect target that gave the outcome, if it is another host. */
  hop: string | null;
  address: string | null;
  certificate: CertificateObservation | null;
  /** Other hosts that the redirects passed. Undefined if the host itself did not answer. */
  hops: { host: string; certificate: CertificateObservation }[] | undefined;
  /** What this showed of the monitor's own network. Null if nothing could tell. */
  monitor: MonitorStatus["network"] | null;
}
