import * as v from "valibot";
import { Timestamp } from "../schemas.ts";

const MailVerdict = v.picklist(["ok", "permissive", "missing", "invalid", "unknown"]);
export type MailVerdict = v.InferOutput<typeof MailVerdict>;

export const MailReport = v.object({
  spf: v.nullable(v.string()),
  spfVerdict: MailVerdict,
  /** What decided the verdict, or a note on an `ok` one. */
  spfReason: v.nullable(v.string()),
  dmarc: v.nullable(v.string()),
  dmarcVerdict: MailVerdict,
  dmarcReason: v.nullable(v.string()),
  checkedAt: v.nullable(Timestamp),
  /** Why the latest look failed. */
  error: v.nullable(v.string()),
});
export type MailReport = v.InferOutput<typeof MailReport>;
