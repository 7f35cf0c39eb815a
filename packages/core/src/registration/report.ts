import * as v from "valibot";
import { Timestamp } from "../schemas.ts";

/** The last good registry data. Null is unknown. */
export const RegistrationReport = v.object({
  source: v.nullable(v.picklist(["rdap", "whois"])),
  /** The date that drives the reminders. */
  expiresAt: v.nullable(Timestamp),
  /** `registrar` reads "renewed at the registrar"; `unpublished` invites the owner to enter a date. */
  expirySource: v.nullable(v.picklist(["registry", "registrar", "manual", "unpublished"])),
  registrar: v.nullable(v.string()),
  statuses: v.array(v.string()),
  transferLocked: v.nullable(v.boolean()),
  dnssec: v.nullable(v.boolean()),
  nameservers: v.array(v.string()),
  fetchedAt: v.nullable(Timestamp),
  /** Why the latest lookup failed. */
  error: v.nullable(v.string()),
});
export type RegistrationReport = v.InferOutput<typeof RegistrationReport>;
