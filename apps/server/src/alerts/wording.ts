import type { Code, Params, Severity } from "@monitor/core/findings";
import { hostName } from "@monitor/core/names";
import { wordFinding } from "@monitor/messages/findings";
import type { Translate } from "@monitor/messages/translator";

export interface Stored {
  code: Code;
  severity: Severity;
  params: Params;
  domain: string | null;
  label: string | null;
  port: number | null;
}

export function hostAddress(label: string, port: number, domain: string): string {
  return hostName(label, domain) + (port === 443 ? "" : `:${port}`);
}

/** Puts a stored finding or alert in the reader's words. */
export function word(t: Translate, { code, severity, params, domain, label, port }: Stored) {
  const host =
    domain !== null && label !== null && port !== null ? hostAddress(label, port, domain) : null;
  return { severity, host, params, ...wordFinding(t, { code, params, domain, host }) };
}
