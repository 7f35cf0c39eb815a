import { CHANGE_CODES } from "@monitor/core/alerting";
import type { OpenFinding } from "@monitor/core/api/hosts";
import { worstFirst } from "@monitor/core/findings";
import type { Translate } from "@monitor/messages/translator";
import { sql } from "kysely";
import { anyOf } from "../db/sql.ts";
import type { SignedIn } from "../http/route.ts";
import { unacknowledgedBy } from "./feed.ts";
import { word } from "./wording.ts";

/** What colours this reader's badges, worst first: open findings and unacknowledged changes. */
export async function openFindingsOf({ db, user }: SignedIn, domainIds: string[]) {
  const states = db
    .selectFrom("findings")
    .select(["domainId", "hostId", "code", "severity", "params", "openedAt as since"])
    .select(sql<string | null>`null::uuid`.as("alertId"))
    .where("domainId", "=", anyOf(domainIds))
    .where("explained", "=", false);
  const changes = db
    .selectFrom("alerts")
    .select([
      "domainId",
      "hostId",
      "code",
      "severity",
      "params",
      "createdAt as since",
      "id as alertId",
    ])
    .where("domainId", "=", anyOf(domainIds))
    .where("code", "=", anyOf(CHANGE_CODES))
    .where(unacknowledgedBy(user.id))
    .$narrowType<{ domainId: string }>();

  const rows = await db
    .selectFrom(states.unionAll(changes).as("open"))
    .innerJoin("domains", "domains.id", "open.domainId")
    .leftJoin("hosts", "hosts.id", "open.hostId")
    .selectAll("open")
    .select(["domains.name as domain", "label", "port"])
    .orderBy("since", "desc")
    .orderBy("label", (it) => it.nullsFirst())
    .orderBy("code")
    .execute();
  return rows.sort(worstFirst);
}

export type OpenFindingRow = Awaited<ReturnType<typeof openFindingsOf>>[number];

export function presentFinding(t: Translate, row: OpenFindingRow): OpenFinding {
  const { code, hostId, alertId, since } = row;
  return { code, ...word(t, row), hostId, alertId, since: since.toISOString() };
}
