import type { Uptime } from "@monitor/core/api/hosts";
import { DAY, toUtcDay } from "@monitor/core/time";
import { uptimePercent } from "@monitor/core/uptime/percent";
import { anyOf } from "../db/sql.ts";
import { authoriseHost } from "../domains/access.ts";
import { type PageQuery, pageFrom } from "../http/paging.ts";
import type { SignedIn } from "../http/route.ts";

export async function readUptime(
  { db, user, now }: SignedIn,
  hostId: string,
  length: number,
): Promise<Uptime> {
  await authoriseHost(db, user.id, hostId, "read");
  const range = Array.from({ length }, (_, index) => toUtcDay(now - (length - 1 - index) * DAY));
  const rows = await db
    .selectFrom("uptimeDays")
    .selectAll()
    .where("hostId", "=", hostId)
    .where("day", "=", anyOf(range))
    .execute();
  const total = (column: "upSeconds" | "checkedSeconds") =>
    rows.reduce((sum, row) => sum + row[column], 0);
  return {
    percent: uptimePercent(total("upSeconds"), total("checkedSeconds")),
    days: range.map((day) => {
      const { upSeconds = 0, checkedSeconds = 0 } = rows.find((row) => row.day === day) ?? {};
      return { day, upSeconds, checkedSeconds, percent: uptimePercent(upSeconds, checkedSeconds) };
    }),
  };
}

export async function listIncidents(
  { db, user }: SignedIn,
  hostId: string,
  { cursor, limit }: PageQuery,
) {
  await authoriseHost(db, user.id, hostId, "read");
  const rows = await db
    .selectFrom("incidents")
    .selectAll()
    .where("hostId", "=", hostId)
    .$if(cursor !== undefined, (it) => it.where("startedAt", "<", new Date(Number(cursor))))
    .orderBy("startedAt", "desc")
    .limit(limit + 1)
    .execute();
  const { items, next } = pageFrom(rows, limit, ({ startedAt }) => startedAt.getTime());
  return {
    items: items.map((it) => ({
      ...it,
      startedAt: it.startedAt.toISOString(),
      endedAt: it.endedAt?.toISOString() ?? null,
    })),
    next,
  };
}
