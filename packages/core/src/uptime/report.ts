import * as v from "valibot";
import { Timestamp } from "../schemas.ts";

export const UptimeReport = v.object({
  state: v.picklist(["unknown", "up", "down"]),
  lastCheckAt: v.nullable(Timestamp),
  lastStatusCode: v.nullable(v.number()),
  lastLatencyMs: v.nullable(v.number()),
  /** Why the latest check failed or measured nothing. */
  error: v.nullable(v.string()),
});
export type UptimeReport = v.InferOutput<typeof UptimeReport>;
