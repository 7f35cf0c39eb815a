import type { FailureReason } from "@monitor/core/failures";

export class DialError extends Error {
  readonly reason: FailureReason;

  constructor(reason: FailureReason, options?: ErrorOptions) {
    super(reason, options);
    this.reason = reason;
  }
}

const REASON_BY_SYSTEM_CODE: Record<string, FailureReason> = {
  ECONNREFUSED: "refused",
  EHOSTUNREACH: "unreachable",
  ENETUNREACH: "unreachable",
  ENETDOWN: "unreachable",
  ETIMEDOUT: "timeout",
  ABORT_ERR: "timeout",
  ECONNRESET: "reset",
  EPIPE: "reset",
  EPROTO: "tls",
  HPE_HEADER_OVERFLOW: "too-large",
  EMFILE: "local",
  ENFILE: "local",
  ENOBUFS: "local",
  ENOMEM: "local",
  EADDRNOTAVAIL: "local",
  EAFNOSUPPORT: "local",
  EACCES: "local",
  EPERM: "local",
};

export const codeOf = (error: unknown): string => String((error as { code?: unknown })?.code);

export function failureOf(error: unknown): FailureReason {
  if (error instanceof DialError) return error.reason;
  const code = codeOf(error);
  return REASON_BY_SYSTEM_CODE[code] ?? (/SSL|TLS|CERT|SIGNATURE/.test(code) ? "tls" : "malformed");
}
