import * as v from "valibot";
import { Timestamp } from "../schemas.ts";

export const CertificateReport = v.object({
  fingerprint: v.string(),
  subject: v.string(),
  issuer: v.string(),
  notBefore: Timestamp,
  /** The earliest end on the path to a root. */
  notAfter: Timestamp,
  /** Whether a browser would accept it: name, dates and chain. */
  trusted: v.boolean(),
  /** The code of the finding that stops visitors. */
  error: v.nullable(v.string()),
});
export type CertificateReport = v.InferOutput<typeof CertificateReport>;
