import { alertsWhenOpened, explainedAmong, mayFollowFromDns } from "@monitor/core/alerting";
import { severityRank } from "@monitor/core/findings";
import { SECOND } from "@monitor/core/time";
import { sql } from "kysely";
import type { Trx } from "../db/database.ts";
import { anyOf, rowsOf } from "../db/sql.ts";
import type { Result } from "../monitoring/result.ts";
import { wakeChecks } from "../monitoring/wake.ts";
import { type FindingRow, replaceFindings } from "./findings.ts";
import { type NewAlert, raiseAlerts } from "./raise.ts";
import { dueReminders } from "./reminders.ts";

/** The longest that an alert waits for the check that may name its cause. */
const MAX_WAIT_FOR_CAUSE_MS = 30 * SECOND;

const isNoteworthy = ({ subject, outcome }: Result) =>
  subject.kind !== "host" ||
  subject.hadFindings ||
  outcome.findings.length + outcome.events.length > 0;

/** Brings findings up to date with these results, and raises the alerts that follow. */
export async function alertOn(trx: Trx, stored: Result[], now: number): Promise<void> {
  const results = stored.filter(isNoteworthy);
  if (results.length === 0) return;
  const domainIds = [...new Set(results.map(({ subject }) => subject.domainId))];
  // A domain's findings are weighed together, so two workers take turns.
  await trx
    .selectFrom("domains")
    .select("id")
    .where("id", "=", anyOf(domainIds))
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();

  const closed = await replaceFindings(trx, results, now);
  const alerts = [
    ...eventsOf(results, closed),
    ...(await newlyAlerting(trx, domainIds, results, now)),
    ...(await dueReminders(trx, results, now)),
  ];
  await raiseAlerts(trx, alerts, now);

  // A symptom that has gone suggests that its cause has too.
  const relieved = closed.filter((it) => it.explained).map((it) => it.domainId);
  if (relieved.length > 0) {
    await wakeChecks(
      trx,
      sql`domain_id = any(${relieved}) and kind in ('dns', 'registration')`,
      now,
    );
  }
}

function eventsOf(results: Result[], closed: FindingRow[]): NewAlert[] {
  // An outage that ended before anyone was told needs no all-clear.
  const untold = new Set(
    closed
      .filter((it) => it.code === "host.down" && !it.alertedSeverity && !it.explained)
      .map((it) => it.checkId),
  );
  return results.flatMap(({ subject: { id, seq, domainId, hostId }, outcome }) =>
    outcome.events
      .filter(({ code }) => !(code === "host.recovered" && untold.has(id)))
      .map((event, index) => ({
        ...event,
        domainId,
        hostId,
        uniqueKey: `event ${id} ${seq} ${index}`,
      })),
  );
}

/** Hides the findings that have a cause, and gives the alerts of those that opened or worsened. */
async function newlyAlerting(trx: Trx, domainIds: string[], results: Result[], now: number) {
  const open = await trx
    .selectFrom("findings")
    .selectAll()
    .where("domainId", "=", anyOf(domainIds))
    .orderBy("id")
    .execute();
  const justChecked = new Set(results.map(({ subject }) => subject.id));
  const suspects = open.filter((it) => !it.alertedSeverity && mayFollowFromDns(it));
  const investigating = await underInvestigation(
    trx,
    suspects.map((it) => it.domainId),
    now,
  );

  const alerts: NewAlert[] = [];
  const updates: Pick<FindingRow, "id" | "explained" | "alertedSeverity">[] = [];
  const outdated: number[] = [];
  for (const findings of Map.groupBy(open, (it) => it.domainId).values()) {
    const isExplained = explainedAmong(findings);
    for (const finding of findings) {
      const { id, severity, alertedSeverity } = finding;
      // Its cause has gone, so it has most likely gone too: only a fresh look may bring it out.
      if (finding.explained && !isExplained(finding) && !justChecked.has(finding.checkId)) {
        outdated.push(finding.checkId);
        continue;
      }
      const explained = isExplained(finding);
      const waiting =
        mayFollowFromDns(finding) &&
        investigating.has(finding.domainId) &&
        Math.abs(now - finding.openedAt.getTime()) < MAX_WAIT_FOR_CAUSE_MS;
      const worsened = !alertedSeverity || severityRank(severity) > severityRank(alertedSeverity);
      const raise = worsened && !explained && !waiting && alertsWhenOpened(finding.code);

      if (raise) alerts.push({ ...finding, findingId: id, uniqueKey: `finding ${id} ${severity}` });
      if (raise || explained !== finding.explained) {
        updates.push({ id, explained, alertedSeverity: raise ? severity : alertedSeverity });
      }
    }
  }

  if (outdated.length > 0) await wakeChecks(trx, sql`id = any(${outdated})`, now);
  if (updates.length > 0) {
    await sql`
      update findings set explained = r.explained, alerted_severity = r."alertedSeverity"
      from ${rowsOf(updates, { id: "bigint", explained: "boolean", alertedSeverity: "text" })}
      where findings.id = r.id`.execute(trx);
  }
  return alerts;
}

/** The domains whose DNS check is still out, or whose registry must say why they are undelegated. */
async function underInvestigation(
  trx: Trx,
  domainIds: string[],
  now: number,
): Promise<Set<string>> {
  if (domainIds.length === 0) return new Set();
  const at = new Date(now);
  const { rows } = await sql<{ domainId: string }>`
    select domain_id
    from checks as dns join checks as registration using (domain_id)
    where domain_id = any(${domainIds}) and dns.kind = 'dns' and registration.kind = 'registration'
      and (
        dns.running or dns.due_at <= ${at}
        or dns.state #>> '{report,error}' = 'not-delegated'
          and (registration.running or registration.due_at <= ${at})
      )`.execute(trx);
  return new Set(rows.map(({ domainId }) => domainId));
}
