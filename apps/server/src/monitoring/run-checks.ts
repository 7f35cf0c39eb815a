import type { DnsState } from "@monitor/core/dns/judge";
import type { HostState } from "@monitor/core/host";
import type { MailState } from "@monitor/core/mail/judge";
import { hostName } from "@monitor/core/names";
import type { RegistrationState } from "@monitor/core/registration/judge";
import { sql } from "kysely";
import type { Db } from "../db/database.ts";
import { anyOf } from "../db/sql.ts";
import type { Services } from "../services.ts";
import { checkDns, checkHost, checkMail, checkRegistration } from "./checks.ts";
import type { Claim } from "./dispatch.ts";
import type { Probes } from "./probes.ts";
import { pauseRegistry, sharingLookups } from "./registries.ts";
import type { Outcome, Result } from "./result.ts";
import { INTERVALS_UNTIL_UNKNOWN, intervalOf, nextDue } from "./schedule.ts";
import { registrationOf, type Subject, selectSubjects } from "./subjects.ts";

/** Runs a job's checks side by side and stores each as it ends, so a hanging host delays no other. */
export async function runChecks(
  services: Services,
  probes: Probes,
  claims: Claim[],
  store: (result: Result) => Promise<void>,
): Promise<void> {
  const seqById = new Map(claims.map(({ id, seq }) => [id, seq]));
  const subjects = await selectSubjects(services.db)
    .where("checks.id", "=", anyOf(seqById.keys()))
    .execute();
  const shared = { ...probes, registration: sharingLookups(probes.registration) };

  const runs = await Promise.allSettled(
    subjects
      .filter(({ id, seq }) => seqById.get(id) === seq)
      .map(async (subject) => store(await runCheck(services, shared, subject))),
  );
  const failure = runs.find((run) => run.status === "rejected");
  if (failure) throw failure.reason;
}

async function runCheck(services: Services, probes: Probes, subject: Subject): Promise<Result> {
  const { kind, plan, domain, label } = subject;
  const intervalMs = intervalOf(kind, plan, services.settings.checkIntervalMs);
  const outcome = await outcomeOf(services, probes, subject, intervalMs);
  const now = services.clock.now();
  return {
    subject,
    outcome,
    checkedAt: new Date(now),
    dueAt: new Date(nextDue(`${kind} ${label} ${domain}`, intervalMs, now, outcome.recheckInMs)),
    knownUntil: outcome.known ? new Date(now + INTERVALS_UNTIL_UNKNOWN * intervalMs) : null,
  };
}

async function outcomeOf(
  { db, clock }: Services,
  probes: Probes,
  subject: Subject,
  intervalMs: number,
): Promise<Outcome> {
  const { domain, state, dynamicAddresses } = subject;
  switch (subject.kind) {
    case "host":
      return checkHost(probes, state as HostState | null, {
        name: hostName(subject.label ?? "", domain),
        port: subject.port ?? 443,
        intervalMs,
        noWebsite: subject.noWebsite,
        isWatched: (host) => ownerWatches(db, subject.ownerId, host),
      });
    case "dns":
      return checkDns(probes, state as DnsState | null, { domain, dynamicAddresses });
    case "mail":
      return checkMail(probes, state as MailState | null, { domain });
    case "registration": {
      const outcome = await checkRegistration(
        probes,
        state as RegistrationState | null,
        registrationOf(subject),
      );
      if (outcome.retryAfterMs) {
        const registry = await probes.registration.registryOf(domain);
        await pauseRegistry(db, registry, clock.now() + outcome.retryAfterMs);
      }
      return outcome;
    }
  }
}

async function ownerWatches(db: Db, ownerId: string, host: string): Promise<boolean> {
  const suffixes = host.split(".").map((_, index, labels) => labels.slice(index).join("."));
  const watched = await db
    .selectFrom("domains")
    .innerJoin("hosts", "hosts.domainId", "domains.id")
    .innerJoin("checks", "checks.hostId", "hosts.id")
    .select("hosts.id")
    .where("ownerId", "=", ownerId)
    .where("name", "=", anyOf(suffixes))
    .where(sql`concat_ws('.', nullif(label, ''), name)`, "=", host)
    .where("dueAt", "is not", null)
    .where("noWebsite", "=", false)
    .executeTakeFirst();
  return watched !== undefined;
}
