import * as v from "valibot";
import { Timestamp } from "../schemas.ts";

export const RECORD_TYPES = ["ns", "a", "aaaa", "mx"] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

/** One authoritative server's answers. A set that it did not give is null, never empty. */
export const ServerReport = v.object({
  server: v.string(),
  ns: v.nullable(v.array(v.string())),
  a: v.nullable(v.array(v.string())),
  aaaa: v.nullable(v.array(v.string())),
  mx: v.nullable(v.array(v.object({ pref: v.number(), host: v.string() }))),
  error: v.nullable(v.string()),
});
export type ServerReport = v.InferOutput<typeof ServerReport>;

export const DnsReport = v.object({
  servers: v.array(ServerReport),
  /** The record types on which the servers disagree. */
  divergent: v.array(v.picklist(RECORD_TYPES)),
  dynamicAddresses: v.boolean(),
  takenAt: v.nullable(Timestamp),
  /** Why the latest look failed. */
  error: v.nullable(v.string()),
});
export type DnsReport = v.InferOutput<typeof DnsReport>;
