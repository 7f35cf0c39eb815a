import * as v from "valibot";
import { BADGES } from "./badge.ts";
import { CertificateReport } from "./certificates/report.ts";
import { DnsReport } from "./dns/report.ts";
import { CODES, SEVERITIES } from "./findings.ts";
import { MailReport } from "./mail/report.ts";
import { RegistrationReport } from "./registration/report.ts";
import { UptimeReport } from "./uptime/report.ts";

/** A finding or an alert as it is read: its values, and its words in the reader's language. */
export const Worded = v.object({
  severity: v.picklist(SEVERITIES),
  host: v.nullable(v.string()),
  params: v.record(
    v.string(),
    v.union([v.string(), v.number(), v.boolean(), v.null(), v.array(v.string())]),
  ),
  title: v.string(),
  message: v.string(),
  fix: v.string(),
});

export const FindingReport = v.object({ code: v.picklist(CODES), ...Worded.entries });
export type FindingReport = v.InferOutput<typeof FindingReport>;

export const HostReport = v.object({
  name: v.string(),
  ...UptimeReport.entries,
  certificate: v.nullable(CertificateReport),
});
export type HostReport = v.InferOutput<typeof HostReport>;

/** What `check --json` prints for a name. A section is null until checked, or if a platform owns it. */
export const DomainReport = v.object({
  name: v.string(),
  status: v.picklist(BADGES),
  registration: v.nullable(RegistrationReport),
  dns: v.nullable(DnsReport),
  email: v.nullable(MailReport),
  hosts: v.array(HostReport),
  findings: v.array(FindingReport),
});
export type DomainReport = v.InferOutput<typeof DomainReport>;
