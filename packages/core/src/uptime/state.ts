import type { Finding } from "../findings.ts";
import type { UptimeReport } from "./report.ts";

export interface Outage {
  startedAt: number;
  /** A second failure in a row has made it an incident. */
  confirmed: boolean;
  downSeconds: number;
  reason: string;
  statusCode: number | null;
}

export interface UptimeState {
  report: UptimeReport;
  address: string | null;
  /** When the result that covers the present was measured. Null in a gap. */
  measuredAt: number | null;
  outage: Outage | null;
  findings: Finding[];
}
