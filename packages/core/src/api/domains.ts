import * as v from "valibot";
import { BADGES } from "../badge.ts";
import { DomainReport } from "../report.ts";
import { ROLES } from "../rights.ts";
import { Count, Id, Timestamp } from "../schemas.ts";
import { endpoint, pageOf, pageQuery } from "./endpoint.ts";
import { Day, Notes, Position, Tag, Tags } from "./fields.ts";
import { Host, OpenFinding } from "./hosts.ts";

export const DomainSummary = v.object({
  id: Id,
  /** Lower-case punycode. */
  name: v.string(),
  unicodeName: v.string(),
  status: v.picklist(BADGES),
  worstFinding: v.nullable(OpenFinding),
  expiresAt: v.nullable(Timestamp),
  daysToExpiry: v.nullable(v.number()),
  tags: v.array(v.string()),
  /** Group and position are the reader's own. */
  groupId: v.nullable(Id),
  position: Count,
  ownerId: Id,
  role: v.picklist(ROLES),
  /** Shared with the reader, who has not accepted yet. */
  invited: v.boolean(),
  /** Its history was made up for the demo. */
  sample: v.boolean(),
  createdAt: Timestamp,
});
export type DomainSummary = v.InferOutput<typeof DomainSummary>;

export const Member = v.object({
  userId: Id,
  email: v.nullable(v.string()),
  role: v.picklist(ROLES),
  status: v.picklist(["invited", "active"]),
});
export type Member = v.InferOutput<typeof Member>;

export const DomainDetail = v.object({
  ...DomainReport.entries,
  ...DomainSummary.entries,
  hosts: v.array(Host),
  findings: v.array(OpenFinding),
  /** Which of the apex ("") and `www` are not watched. */
  missingHosts: v.array(v.picklist(["", "www"])),
  /** A name under a platform's suffix, whose registration, DNS and mail are not ours to judge. */
  hostOnly: v.boolean(),
  notes: v.string(),
  members: v.array(Member),
  manualExpiresAt: v.nullable(Timestamp),
  dynamicAddresses: v.boolean(),
  noWebsite: v.boolean(),
});
export type DomainDetail = v.InferOutput<typeof DomainDetail>;

export const listDomains = endpoint({
  method: "GET",
  path: "/domains",
  summary: "List your own and shared domains, in your order",
  query: v.object({ tag: v.optional(Tag), ...pageQuery(5000, 5000) }),
  response: pageOf(DomainSummary),
});

export const addDomain = endpoint({
  method: "POST",
  path: "/domains",
  summary: "Watch a domain, given as a name or a link",
  body: v.strictObject({
    name: v.string(),
    groupId: v.optional(v.nullable(Id)),
    tags: v.optional(Tags),
    notes: v.optional(Notes),
  }),
  response: DomainDetail,
  status: 201,
});

export const getDomain = endpoint({
  method: "GET",
  path: "/domains/:id",
  summary: "Read a domain",
  response: DomainDetail,
});

export const updateDomain = endpoint({
  method: "PATCH",
  path: "/domains/:id",
  summary: "Change a domain",
  body: v.partial(
    v.strictObject({
      notes: Notes,
      /** The notes that the edit began from. If they have changed since, it is an `edit-conflict`. */
      previousNotes: Notes,
      tags: Tags,
      groupId: v.nullable(Id),
      position: Position,
      /** For a registry that publishes no expiry. */
      manualExpiresAt: v.nullable(Day),
      dynamicAddresses: v.boolean(),
      noWebsite: v.boolean(),
    }),
  ),
  response: DomainDetail,
});

export const updateDomains = endpoint({
  method: "PATCH",
  path: "/domains",
  summary: "Say of many domains whether they have a website",
  body: v.strictObject({
    ids: v.pipe(v.array(Id), v.nonEmpty(), v.maxLength(5000)),
    noWebsite: v.boolean(),
  }),
});

export const deleteDomain = endpoint({
  method: "DELETE",
  path: "/domains/:id",
  summary: "Delete a domain and its history",
});

export const checkDomain = endpoint({
  method: "POST",
  path: "/domains/:id/check",
  summary: "Run all of a domain's checks now",
  status: 202,
});

export const listTags = endpoint({
  method: "GET",
  path: "/tags",
  summary: "List the tags on your domains",
  response: pageOf(v.object({ name: v.string(), domains: Count })),
});
