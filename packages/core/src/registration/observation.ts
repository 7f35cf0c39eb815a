/** What a registry says. Null is unknown. */
export interface RegistrationRecord {
  expiresAt: string | null;
  registrar: string | null;
  registrarId: string | null;
  statuses: string[];
  transferLocked: boolean | null;
  dnssec: boolean | null;
  nameservers: string[];
}

export type RegistrationObservation =
  /** `registrarExpiresAt` is set if the registrar's own server was asked and gave a date. */
  | { kind: "found"; record: RegistrationRecord; registrarExpiresAt: string | null }
  /** The registry does not know it, and neither does DNS. */
  | { kind: "unregistered" }
  | { kind: "failed"; error: string; retryAfterMs?: number };

/** Statuses compare without case, spaces or dashes. */
export const statusKey = (status: string): string => status.toLowerCase().replace(/[^a-z]/g, "");
