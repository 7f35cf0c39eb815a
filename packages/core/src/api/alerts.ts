import * as v from "valibot";
import { CODES, SEVERITIES } from "../findings.ts";
import { Worded } from "../report.ts";
import { Count, Id, Timestamp } from "../schemas.ts";
import { endpoint, pageOf, pageQuery } from "./endpoint.ts";

export const Alert = v.object({
  id: Id,
  type: v.picklist(CODES),
  ...Worded.entries,
  domainId: v.nullable(Id),
  domain: v.nullable(v.string()),
  hostId: v.nullable(Id),
  createdAt: Timestamp,
  resolvedAt: v.nullable(Timestamp),
  /** Whether the reader has acknowledged it. */
  acknowledged: v.boolean(),
  acknowledgedBy: v.array(Id),
  acknowledgements: v.array(v.object({ userId: Id, email: v.nullable(v.string()), at: Timestamp })),
});
export type Alert = v.InferOutput<typeof Alert>;

const AlertFilter = v.partial(
  v.object({ domainId: Id, severity: v.picklist(SEVERITIES), type: v.picklist(CODES) }),
);
export type AlertFilter = v.InferOutput<typeof AlertFilter>;

export const listAlerts = endpoint({
  method: "GET",
  path: "/alerts",
  summary: "List your alerts, newest first",
  query: v.object({ ...AlertFilter.entries, ...pageQuery(100, 1000) }),
  response: pageOf(Alert),
});

export const countUnreadAlerts = endpoint({
  method: "GET",
  path: "/alerts/unread",
  summary: "Count the open warnings and critical alerts that you have not acknowledged",
  response: v.object({ count: Count }),
});

export const acknowledgeAlert = endpoint({
  method: "POST",
  path: "/alerts/:id/acknowledge",
  summary: "Mark an alert as read, for you alone",
});

export const acknowledgeAlerts = endpoint({
  method: "POST",
  path: "/alerts/acknowledge",
  summary: "Mark as read all matching alerts up to the newest that you have seen",
  body: v.strictObject({ ...AlertFilter.entries, upTo: v.optional(Id) }),
});
