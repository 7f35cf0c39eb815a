import type { Finding } from "./findings.ts";

/** What a judge makes of the previous state, an observation and the time. */
export interface Verdict<State> {
  /** Plain JSON, handed back as the previous state at the next check. */
  state: State;
  /** All that is wrong now. One that is left out has cleared, so a failed lookup repeats the last. */
  findings: Finding[];
  /** What has just happened: changes, renewals and recoveries. Each alerts once. */
  events: Finding[];
  /** False while the judge has nothing to go by, which makes the badge `unknown`. */
  known: boolean;
  /** Brings the next check forward, to confirm something or to meet a deadline. */
  recheckInMs?: number;
  /** The domain's other checks that could explain what this one has just seen. */
  wake?: CheckKind[];
}

export const DOMAIN_CHECK_KINDS = ["registration", "dns", "mail"] as const;
export type CheckKind = (typeof DOMAIN_CHECK_KINDS)[number] | "host";
