import { type Finding, finding } from "../findings.ts";
import { DAY, HOUR, SECOND, toIso } from "../time.ts";
import type { Verdict } from "../verdict.ts";
import { changesBetween, nextBaseline } from "./changes.ts";
import { expiryFindings } from "./expiry.ts";
import { type RegistrationObservation, type RegistrationRecord, statusKey } from "./observation.ts";
import type { RegistrationReport } from "./report.ts";

const CRITICAL_STATUSES = ["pendingdelete", "redemptionperiod", "clienthold", "serverhold"];
const AUTO_RENEW_GRACE_MS = 45 * DAY;

interface Knowledge {
  record: RegistrationRecord | null;
  fetchedAt: string | null;
  error: string | null;
  unregistered: boolean;
  /** When the registry added a year that the registrar has not yet confirmed. */
  autoRenewedAt: number | null;
}

export type RegistrationState = Knowledge & { report: RegistrationReport };

const NOTHING: Knowledge = {
  record: null,
  fetchedAt: null,
  error: null,
  unregistered: false,
  autoRenewedAt: null,
};

const hasStatus = (record: RegistrationRecord | null, key: string) =>
  record?.statuses.some((status) => statusKey(status) === key) ?? false;

const isExtended = (old: RegistrationRecord | null, fresh: RegistrationRecord) =>
  Date.parse(fresh.expiresAt ?? "") - Date.parse(old?.expiresAt ?? "") > 20 * DAY;

/** Many registries add a year at expiry, whether or not the owner has paid. */
export function needsRegistrar(
  previous: Knowledge | null,
  fresh: RegistrationRecord,
  now: number,
): boolean {
  const { record, autoRenewedAt } = previous ?? NOTHING;
  const jumped = isExtended(record, fresh) && Date.parse(record?.expiresAt ?? "") <= now;
  return jumped || autoRenewedAt !== null || hasStatus(fresh, "autorenewperiod");
}

/** Without an observation, the stored data is judged again. */
export function judgeRegistration(
  previous: RegistrationState | null,
  seen: RegistrationObservation | null,
  {
    now,
    manualExpiresAt,
    horizonDays,
  }: { now: number; manualExpiresAt: string | null; horizonDays: number },
): Verdict<RegistrationState> {
  const { knowledge, events } = learn(previous ?? NOTHING, seen, now);
  const report = reportOf(knowledge, manualExpiresAt);
  const findings = knowledge.unregistered
    ? [finding("domain.unregistered")]
    : [...expiryFindings(report.expiresAt, now, horizonDays), ...statusFindings(knowledge)];
  // The day count changes at the expiry's time of day, and so a reminder may come due.
  const left = Date.parse(report.expiresAt ?? "") - now;
  const nextDay = left > 0 && left <= (horizonDays + 1) * DAY ? (left % DAY) + SECOND : Infinity;

  return {
    state: { ...knowledge, report },
    findings,
    events,
    known: knowledge.record !== null || knowledge.unregistered || manualExpiresAt !== null,
    recheckInMs: Math.min(nextDay, knowledge.error ? HOUR : Infinity),
    wake: events.some(({ code }) => code === "domain.nameservers-changed") ? ["dns"] : [],
  };
}

function learn(before: Knowledge, seen: RegistrationObservation | null, now: number) {
  const events: Finding[] = [];
  if (!seen) return { knowledge: before, events };
  if (seen.kind === "failed") return { knowledge: { ...before, error: seen.error }, events };
  if (seen.kind === "unregistered")
    return { knowledge: { ...before, error: null, unregistered: true }, events };

  const { record: fresh, registrarExpiresAt } = seen;
  const since = before.autoRenewedAt ?? now;
  const inGrace = now - since < AUTO_RENEW_GRACE_MS || hasStatus(fresh, "autorenewperiod");
  const doubtful =
    needsRegistrar(before, fresh, now) &&
    (registrarExpiresAt ? Date.parse(registrarExpiresAt) <= now : inGrace);
  if (before.record) events.push(...changesBetween(before.record, fresh));
  if (!doubtful && (isExtended(before.record, fresh) || before.autoRenewedAt !== null)) {
    events.push(
      finding("domain.renewed", { expiresAt: fresh.expiresAt ?? before.record?.expiresAt ?? null }),
    );
  }
  const record = nextBaseline(before.record, fresh);
  return {
    knowledge: {
      ...NOTHING,
      record,
      fetchedAt: toIso(now),
      autoRenewedAt: doubtful ? since : null,
    },
    events,
  };
}

function statusFindings({ record, error, autoRenewedAt }: Knowledge): Finding[] {
  const findings: Finding[] = [];
  const statuses = record?.statuses.filter((it) => CRITICAL_STATUSES.includes(statusKey(it))) ?? [];
  if (statuses.length > 0)
    findings.push(finding("domain.status", { statuses }, statuses.map(statusKey).sort().join()));
  if (hasStatus(record, "pendingtransfer")) findings.push(finding("domain.transfer-pending"));
  if (autoRenewedAt !== null) findings.push(finding("domain.renewal-unconfirmed"));
  if (error) findings.push(finding("domain.data-unavailable", { reason: error }));
  return findings;
}

function reportOf(
  { record, fetchedAt, error }: Knowledge,
  manualExpiresAt: string | null,
): RegistrationReport {
  return {
    source: record && "rdap",
    expiresAt: record?.expiresAt ?? manualExpiresAt,
    expirySource: record?.expiresAt
      ? "registry"
      : manualExpiresAt
        ? "manual"
        : record && "unpublished",
    registrar: record?.registrar ?? null,
    statuses: record?.statuses ?? [],
    transferLocked: record?.transferLocked ?? null,
    dnssec: record?.dnssec ?? null,
    nameservers: record?.nameservers ?? [],
    fetchedAt,
    error,
  };
}
