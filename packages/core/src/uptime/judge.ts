import { isDnsFailure } from "../failures.ts";
import { type Code, finding } from "../findings.ts";
import { MINUTE, SECOND, toIso } from "../time.ts";
import type { Verdict } from "../verdict.ts";
import { type DayIncrement, splitIntoDays } from "./days.ts";
import type { SiteObservation } from "./observation.ts";
import type { Outage, UptimeState } from "./state.ts";

const CONFIRM_AFTER_MS = 10 * SECOND;

const UNCHECKED: UptimeState = {
  report: {
    state: "unknown",
    lastCheckAt: null,
    lastStatusCode: null,
    lastLatencyMs: null,
    error: null,
  },
  address: null,
  measuredAt: null,
  outage: null,
  findings: [],
};

export interface UptimeVerdict extends Verdict<UptimeState> {
  days: DayIncrement[];
  /** The open or just closed incident, with its running total. */
  incident: ReturnType<typeof incidentOf>;
}

/** Without a visit, the owner has said that there is no website. */
export function judgeUptime(
  previous: UptimeState | null,
  visit: SiteObservation | null,
  { now, intervalMs }: { now: number; intervalMs: number },
): UptimeVerdict {
  const before = previous ?? UNCHECKED;
  if (!visit) return unmeasured(before, "host.no-website", now);
  const { outcome, hop, monitor } = visit;
  const reason = outcome.answered
    ? outcome.statusCode >= 500
      ? "http-status"
      : null
    : outcome.reason;

  if (reason === "local" || (reason && monitor && monitor !== "ok"))
    return gap(before, now, intervalMs);
  if (outcome.answered && outcome.challenged) return unmeasured(before, "host.blocked", now);
  const neverReached = !before.address && !visit.address;
  if (reason === "not-public" && (hop || neverReached))
    return unmeasured(before, "host.not-public", now);
  if (reason === "no-address" && neverReached) return unmeasured(before, "host.no-website", now);
  // It may be a mail-only name: a failed lookup cannot tell.
  if (isDnsFailure(reason) && neverReached)
    return { ...gap(before, now, intervalMs), wake: previous ? [] : ["dns"] };

  const statusCode = outcome.answered ? outcome.statusCode : null;
  const from = before.measuredAt ?? now;
  const consecutive =
    before.measuredAt !== null && Math.abs(now - from) <= 2 * Math.max(intervalMs, MINUTE);
  const ongoing =
    before.outage && (before.outage.confirmed || (reason && consecutive)) ? before.outage : null;
  const days = splitIntoDays(from, Math.min(now, from + 2 * intervalMs), !ongoing);
  const observed = days.reduce((sum, day) => sum + day.checkedSeconds, 0);
  const outage = ongoing && {
    ...ongoing,
    confirmed: true,
    downSeconds: ongoing.downSeconds + observed,
  };

  const measured = (
    state: UptimeState["report"]["state"],
    rest: Pick<UptimeState, "outage" | "findings">,
  ) => ({
    state: {
      report: {
        state,
        lastCheckAt: toIso(now),
        lastStatusCode: statusCode,
        lastLatencyMs: outcome.answered ? outcome.latencyMs : null,
        error: reason,
      },
      address: visit.address ?? before.address,
      measuredAt: now,
      ...rest,
    },
    findings: rest.findings,
    events: [],
    known: state !== "unknown",
    days,
    incident: incidentOf(outage, reason ? null : now),
  });

  if (!reason) {
    const up = measured("up", { outage: null, findings: [] });
    if (!outage) return up;
    const seconds = Math.max(outage.downSeconds, Math.floor((now - outage.startedAt) / SECOND));
    return { ...up, events: [finding("host.recovered", { seconds })], wake: ["host"] };
  }
  if (!outage) {
    const first = { startedAt: now, confirmed: false, downSeconds: 0, reason, statusCode };
    return {
      ...measured(before.report.state, { outage: first, findings: [] }),
      recheckInMs: Math.min(CONFIRM_AFTER_MS, intervalMs),
      wake: ["host", "dns"],
    };
  }
  const context = hop ? "hop" : monitor === null ? "unconfirmed" : statusCode ? "status" : null;
  const down = finding("host.down", { reason, statusCode, hop, context }, String(outage.startedAt));
  return {
    ...measured("down", { outage, findings: [down] }),
    recheckInMs: Math.min(MINUTE, intervalMs),
  };
}

/** Closes the books for a pause, which is in neither sum and ends in no recovery. */
export const suspendUptime = (state: UptimeState): UptimeState => ({
  ...UNCHECKED,
  address: state.address,
  report: { ...state.report, state: "unknown" },
});

/** The monitor could not tell, so everything stays as it was. */
function gap(before: UptimeState, now: number, intervalMs: number): UptimeVerdict {
  const { lastCheckAt, state } = before.report;
  const fresh = lastCheckAt !== null && now - Date.parse(lastCheckAt) < 3 * intervalMs;
  return {
    state: { ...before, measuredAt: null },
    findings: before.findings,
    events: [],
    known: fresh && state !== "unknown",
    recheckInMs: Math.min(MINUTE, intervalMs),
    days: [],
    incident: null,
  };
}

function unmeasured(before: UptimeState, code: Code, now: number): UptimeVerdict {
  const findings = [finding(code)];
  const report = { ...UNCHECKED.report, lastCheckAt: toIso(now), error: code.replace("host.", "") };
  return {
    state: { ...suspendUptime(before), report, findings },
    findings,
    events: [],
    known: code === "host.no-website",
    days: [],
    incident: incidentOf(before.outage, now),
  };
}

function incidentOf(outage: Outage | null, end: number | null) {
  if (!outage?.confirmed) return null;
  const { startedAt, downSeconds, reason, statusCode } = outage;
  const endedAt = end === null ? null : toIso(Math.max(end, startedAt));
  return { startedAt: toIso(startedAt), endedAt, downSeconds, reason, statusCode };
}
