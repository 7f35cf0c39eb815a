import type { MonitorStatus } from "@monitor/core/api/monitor";
import type { HostVerdict } from "@monitor/core/host";
import type { Verdict } from "@monitor/core/verdict";
import type { Subject } from "./subjects.ts";

export type Outcome = Verdict<unknown> &
  Partial<Pick<HostVerdict, "days" | "incident">> & {
    /** What the check showed of the monitor's own network. */
    monitor?: MonitorStatus["network"] | null;
  };

/** A judged check, ready to be stored. */
export interface Result {
  subject: Subject;
  outcome: Outcome;
  /** Null if stored data was judged again without a new look. */
  checkedAt: Date | null;
  dueAt: Date;
  knownUntil: Date | null;
}
