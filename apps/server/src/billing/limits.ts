import { finding } from "@monitor/core/findings";
import { PLANS } from "@monitor/core/plans";
import type { UserRow } from "../accounts/users.ts";
import { raiseAlerts } from "../alerts/raise.ts";
import type { Trx } from "../db/database.ts";
import { anyOf } from "../db/sql.ts";
import { Refusal } from "../http/refusal.ts";
import { applyPauses } from "../monitoring/pause.ts";

// The caller has locked the owner, so the limits hold under concurrent requests.

const ownedDomains = (trx: Trx, owner: UserRow) =>
  trx.selectFrom("domains").where("ownerId", "=", owner.id);

export async function enforceDomainLimit(trx: Trx, owner: UserRow): Promise<void> {
  const count = PLANS[owner.plan].domains;
  if (count < Infinity && (await ownedDomains(trx, owner).select("id").execute()).length > count) {
    throw new Refusal("plan-limit", "problems.domain-limit", { values: { count } });
  }
}

export async function enforceHostLimit(trx: Trx, owner: UserRow, domainId: string): Promise<void> {
  const count = PLANS[owner.plan].hostsPerDomain;
  const hosts = await trx
    .selectFrom("hosts")
    .select("id")
    .where("domainId", "=", domainId)
    .execute();
  if (hosts.length > count)
    throw new Refusal("plan-limit", "problems.host-limit", { values: { count } });
}

/** Pauses the newest domains and hosts beyond the owner's plan, and resumes those within it. */
export async function applyPlanLimits(trx: Trx, owner: UserRow, now: number): Promise<void> {
  const limits = PLANS[owner.plan];
  const domains = await ownedDomains(trx, owner)
    .select(["id", "id as domainId", "overLimit"])
    .orderBy("seq")
    .execute();
  const hosts = await trx
    .selectFrom("hosts")
    .select(["id", "domainId", "overLimit"])
    .where("domainId", "in", ownedDomains(trx, owner).select("id"))
    .orderBy("seq")
    .execute();
  const misjudged = (items: typeof hosts, limit: number) =>
    items.filter((it, index) => it.overLimit !== index >= limit);
  const flipped = {
    domains: misjudged(domains, limits.domains),
    hosts: [...Map.groupBy(hosts, (it) => it.domainId).values()].flatMap((it) =>
      misjudged(it, limits.hostsPerDomain),
    ),
  };
  for (const table of ["domains", "hosts"] as const) {
    await trx
      .updateTable(table)
      .set((eb) => ({ overLimit: eb.not("overLimit") }))
      .where("id", "=", anyOf(flipped[table].map(({ id }) => id)))
      .execute();
  }

  const changed = [...flipped.domains, ...flipped.hosts];
  await applyPauses(
    trx,
    changed.map(({ domainId }) => domainId),
    now,
  );
  const paused = new Set(changed.filter((it) => !it.overLimit).map((it) => it.domainId));
  const alerts = [...paused].map((domainId) => ({
    ...finding("monitor.paused"),
    domainId,
    uniqueKey: `paused ${domainId} ${now}`,
  }));
  await raiseAlerts(trx, alerts, now);
}
