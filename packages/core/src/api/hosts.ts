import * as v from "valibot";
import { BADGES } from "../badge.ts";
import { CertificateReport } from "../certificates/report.ts";
import { FindingReport, HostReport } from "../report.ts";
import { Count, Id, Timestamp } from "../schemas.ts";
import { endpoint, pageOf, pageQuery } from "./endpoint.ts";

export const OpenFinding = v.object({
  ...FindingReport.entries,
  hostId: v.nullable(Id),
  since: Timestamp,
  /** Set on a change, which stays until the reader acknowledges this alert. */
  alertId: v.nullable(Id),
});
export type OpenFinding = v.InferOutput<typeof OpenFinding>;

export const Host = v.object({
  id: Id,
  domainId: Id,
  /** Empty for the apex. */
  label: v.string(),
  port: v.number(),
  status: v.picklist(BADGES),
  /** The owner's own pause; `status` is also `paused` beyond the plan's limit. */
  paused: v.boolean(),
  ...HostReport.entries,
});
export type Host = v.InferOutput<typeof Host>;

export const HostDetail = v.object({
  ...Host.entries,
  findings: v.array(OpenFinding),
  /** The latest that the host has served, newest first. */
  certificates: v.array(v.object({ ...CertificateReport.entries, firstSeenAt: Timestamp })),
});
export type HostDetail = v.InferOutput<typeof HostDetail>;

export const Uptime = v.object({
  /** Rounded down to two decimals. Null if nothing was measured. */
  percent: v.nullable(v.number()),
  /** Every UTC day of the range, oldest first. A day without checks has a null percent. */
  days: v.array(
    v.object({
      day: v.string(),
      upSeconds: Count,
      checkedSeconds: Count,
      percent: v.nullable(v.number()),
    }),
  ),
});
export type Uptime = v.InferOutput<typeof Uptime>;

export const Incident = v.object({
  id: Id,
  hostId: Id,
  startedAt: Timestamp,
  endedAt: v.nullable(Timestamp),
  /** The part of it that checks observed, which is what uptime counts. */
  downSeconds: Count,
  reason: v.string(),
  statusCode: v.nullable(v.number()),
});
export type Incident = v.InferOutput<typeof Incident>;

export const addHost = endpoint({
  method: "POST",
  path: "/domains/:id/hosts",
  summary: "Watch a host of a domain",
  body: v.strictObject({ label: v.optional(v.string(), "") }),
  response: Host,
  status: 201,
});

export const getHost = endpoint({
  method: "GET",
  path: "/hosts/:id",
  summary: "Read a host",
  response: HostDetail,
});

export const updateHost = endpoint({
  method: "PATCH",
  path: "/hosts/:id",
  summary: "Pause or resume a host",
  body: v.strictObject({ paused: v.boolean() }),
  response: HostDetail,
});

export const deleteHost = endpoint({
  method: "DELETE",
  path: "/hosts/:id",
  summary: "Delete a host and its history",
});

export const UPTIME_RANGES = ["7", "30", "90"] as const;

export const getUptime = endpoint({
  method: "GET",
  path: "/hosts/:id/uptime",
  summary: "Read a host's uptime by day",
  query: v.object({ days: v.optional(v.picklist(UPTIME_RANGES), "30") }),
  response: Uptime,
});

export const listIncidents = endpoint({
  method: "GET",
  path: "/hosts/:id/incidents",
  summary: "List a host's incidents, newest first",
  query: v.object(pageQuery(50, 500)),
  response: pageOf(Incident),
});
