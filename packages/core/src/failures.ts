/** Why an exchange with a server brought no usable answer. Each has its words under `reasons`. */
export const FAILURE_REASONS = [
  "no-address",
  "dns-error",
  "dns-timeout",
  "not-public",
  "refused",
  "unreachable",
  "timeout",
  "reset",
  "tls",
  "malformed",
  "too-large",
  "too-many-redirects",
  "local",
] as const;

export type FailureReason = (typeof FAILURE_REASONS)[number];

export const isDnsFailure = (reason: unknown): boolean =>
  reason === "no-address" || reason === "dns-error" || reason === "dns-timeout";
