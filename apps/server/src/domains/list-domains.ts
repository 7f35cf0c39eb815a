import type { DomainSummary } from "@monitor/core/api/domains";
import { badgeOf } from "@monitor/core/badge";
import { toUnicodeName } from "@monitor/core/names";
import { daysUntil } from "@monitor/core/time";
import { sql } from "kysely";
import { type OpenFindingRow, openFindingsOf, presentFinding } from "../alerts/open-findings.ts";
import { placedDomains } from "../groups/placements.ts";
import { type PageQuery, pageFrom } from "../http/paging.ts";
import type { SignedIn } from "../http/route.ts";

export function selectSummaries({ db, user, now }: SignedIn) {
  return placedDomains(db, user.id)
    .select(["domains.id", "domains.name", "tags", "domains.ownerId", "sample", "createdAt"])
    .select(["groupId", "placements.position", "role", "invited"])
    .select([
      sql<string | null>`(
        select state #>> '{report,expiresAt}' from checks
        where domain_id = domains.id and kind = 'registration'
      )`.as("expiresAt"),
      // Null when every check is paused.
      sql<boolean | null>`(
        select bool_and(coalesce(known_until >= ${new Date(now)}, false)) from checks
        where domain_id = domains.id and due_at is not null
      )`.as("known"),
    ]);
}

type SummaryRow = Awaited<ReturnType<ReturnType<typeof selectSummaries>["execute"]>>[number];

export function summarise(
  { t, now }: SignedIn,
  { known, ...row }: SummaryRow,
  findings: OpenFindingRow[],
): DomainSummary {
  const worst = findings.find(({ severity }) => severity !== "info");
  return {
    ...row,
    unicodeName: toUnicodeName(row.name),
    status: known === null ? "paused" : badgeOf(findings, known),
    worstFinding: worst ? presentFinding(t, worst) : null,
    daysToExpiry: row.expiresAt ? daysUntil(Date.parse(row.expiresAt), now) : null,
    position: row.position ?? 0,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function listDomains(
  context: SignedIn,
  { tag, cursor, limit }: PageQuery & { tag?: string },
) {
  const offset = Number(cursor ?? 0);
  const rows = await selectSummaries(context)
    .leftJoin("groups", "groups.id", "placements.groupId")
    .$if(tag !== undefined, (it) => it.where(sql<boolean>`${tag} = any(tags)`))
    .orderBy("groups.position")
    .orderBy("placements.position")
    .orderBy("domains.seq")
    .offset(offset)
    .limit(limit + 1)
    .execute();
  const { items, next } = pageFrom(rows, limit, () => offset + limit);
  const findings = Map.groupBy(
    await openFindingsOf(
      context,
      items.map(({ id }) => id),
    ),
    (it) => it.domainId,
  );
  return { items: items.map((row) => summarise(context, row, findings.get(row.id) ?? [])), next };
}

export function listTags({ db, user }: SignedIn) {
  return db
    .selectFrom(placedDomains(db, user.id).select(sql<string>`unnest(tags)`.as("name")).as("used"))
    .select((eb) => ["name", eb.fn.countAll<number>().as("domains")])
    .groupBy("name")
    .orderBy("name")
    .execute();
}
