import { finding } from "../findings.ts";
import { MINUTE, toIso } from "../time.ts";
import type { Verdict } from "../verdict.ts";
import type { MailReport, MailVerdict } from "./report.ts";

export interface Assessment {
  record: string | null;
  verdict: MailVerdict;
  reason: string | null;
}

/** A part that DNS did not answer for is null, and `error` says why. */
export interface MailObservation {
  spf: Assessment | null;
  dmarc: Assessment | null;
  error: string | null;
}

export interface MailState {
  report: MailReport;
}

export function judgeMail(
  previous: MailState | null,
  seen: MailObservation,
  { now }: { now: number },
): Verdict<MailState> {
  const latest = (kind: "spf" | "dmarc"): Assessment =>
    seen[kind] ?? {
      record: previous?.report[kind] ?? null,
      verdict: previous?.report[`${kind}Verdict`] ?? "unknown",
      reason: previous?.report[`${kind}Reason`] ?? null,
    };
  const [spf, dmarc] = [latest("spf"), latest("dmarc")];
  const report = {
    spf: spf.record,
    spfVerdict: spf.verdict,
    spfReason: spf.reason,
    dmarc: dmarc.record,
    dmarcVerdict: dmarc.verdict,
    dmarcReason: dmarc.reason,
    checkedAt: seen.error ? (previous?.report.checkedAt ?? null) : toIso(now),
    error: seen.error,
  };
  return {
    state: { report },
    findings: (["spf", "dmarc"] as const).flatMap((kind) => {
      const { verdict, record, reason } = latest(kind);
      return verdict === "ok" || verdict === "unknown"
        ? []
        : finding(`${kind}.${verdict}`, { record, reason });
    }),
    events: [],
    known: spf.verdict !== "unknown" && dmarc.verdict !== "unknown",
    recheckInMs: seen.error ? 15 * MINUTE : undefined,
  };
}
