import type { Theme } from "@monitor/core/api/account";
import type { MonitorStatus } from "@monitor/core/api/monitor";
import type { CertificateReport } from "@monitor/core/certificates/report";
import type { Code, Params, Severity } from "@monitor/core/findings";
import type { Plan } from "@monitor/core/plans";
import type { Role } from "@monitor/core/rights";
import type { CheckKind } from "@monitor/core/verdict";
import type { Generated } from "kysely";

export interface Schema {
  users: {
    id: Generated<string>;
    email: string | null;
    emailVerified: Generated<boolean>;
    locale: string | null;
    theme: Generated<Theme>;
    plan: Plan;
    planExpiresAt: Date | null;
    trialUsed: Generated<boolean>;
    reminderDays: number[];
    createdAt: Date;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    tokenHash: string;
    kind: "session" | "api";
    createdAt: Date;
    lastUsedAt: Date;
    expiresAt: Date | null;
  };
  signInLinks: { tokenHash: string; userId: string; expiresAt: Date };
  purchases: {
    id: Generated<string>;
    userId: string;
    store: "apple" | "google";
    storeId: string;
    plan: Plan;
    expiresAt: Date | null;
    updatedAt: Date;
  };
  groups: { id: Generated<string>; ownerId: string; name: string; position: number };
  domains: {
    id: Generated<string>;
    /** The order of creation, which a jumping clock cannot upset. */
    seq: Generated<number>;
    ownerId: string;
    name: string;
    hostOnly: Generated<boolean>;
    notes: Generated<string>;
    tags: Generated<string[]>;
    manualExpiresAt: Date | null;
    dynamicAddresses: Generated<boolean>;
    noWebsite: Generated<boolean>;
    overLimit: Generated<boolean>;
    sample: Generated<boolean>;
    createdAt: Date;
  };
  placements: { userId: string; domainId: string; groupId: string | null; position: number };
  grants: {
    id: Generated<string>;
    userId: string;
    domainId: string | null;
    groupId: string | null;
    role: Exclude<Role, "owner">;
    invited: boolean;
    createdAt: Date;
  };
  /** A view. */
  domainAccess: { userId: string; domainId: string; role: Role; invited: boolean };
  hosts: {
    id: Generated<string>;
    seq: Generated<number>;
    domainId: string;
    label: string;
    port: number;
    paused: Generated<boolean>;
    overLimit: Generated<boolean>;
    createdAt: Date;
  };
  checks: {
    id: Generated<number>;
    kind: CheckKind;
    domainId: string;
    hostId: string | null;
    /** Null while paused. While `running`, the end of the worker's lease. */
    dueAt: Date | null;
    /** When `dueAt` was set, to notice a clock that has jumped back. */
    scheduledAt: Date;
    running: Generated<boolean>;
    /** A result is stored only under the number that its check was dispatched with. */
    seq: Generated<number>;
    /** The judge's own. */
    state: unknown;
    checkedAt: Date | null;
    knownUntil: Date | null;
  };
  registries: { name: string; freeAt: Date; pausedUntil: Date | null };
  monitor: { network: MonitorStatus["network"]; since: Date | null; witnesses: unknown };
  certificates: {
    hostId: string;
    fingerprint: string;
    report: CertificateReport;
    firstSeenAt: Date;
  };
  incidents: {
    id: Generated<string>;
    hostId: string;
    startedAt: Date;
    endedAt: Date | null;
    downSeconds: number;
    reason: string;
    statusCode: number | null;
  };
  uptimeDays: { hostId: string; day: string; upSeconds: number; checkedSeconds: number };
  findings: {
    id: Generated<number>;
    checkId: number;
    domainId: string;
    hostId: string | null;
    code: Code;
    key: string;
    severity: Severity;
    params: Params;
    /** Hidden, because another finding is its cause. */
    explained: Generated<boolean>;
    alertedSeverity: Severity | null;
    openedAt: Date;
  };
  alerts: {
    id: Generated<string>;
    seq: Generated<number>;
    /** Unique, so that a job that runs twice alerts once. */
    key: string;
    /** The key of its finding or event, by which a repeat is recognised. */
    topic: string;
    domainId: string | null;
    hostId: string | null;
    /** Null means everyone who sees the domain or, without a domain, everyone. */
    userId: string | null;
    findingId: number | null;
    code: Code;
    severity: Severity;
    params: Params;
    createdAt: Date;
    resolvedAt: Date | null;
  };
  acknowledgements: { alertId: string; userId: string; createdAt: Date };
  reminders: { domainId: string; userId: string; expiresAt: Date; threshold: number };
  notifications: {
    id: Generated<number>;
    userId: string;
    alertIds: string[];
    /** Until the first, further alerts may join it. */
    attempts: Generated<number>;
    createdAt: Date;
    /** Null once it is sent or given up. */
    dueAt: Date | null;
    sentAt: Date | null;
  };
}
