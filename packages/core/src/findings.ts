export const SEVERITIES = ["info", "warning", "critical"] as const;
export type Severity = (typeof SEVERITIES)[number];

/** Every code with its severity. `cert.expiring` alone worsens, to critical. */
export const SEVERITY_BY_CODE = {
  "domain.expired": "critical",
  "domain.status": "critical",
  "domain.unregistered": "critical",
  "domain.expiring": "warning",
  "domain.renewal-unconfirmed": "warning",
  "domain.transfer-pending": "warning",
  "domain.lock-removed": "warning",
  "domain.dnssec-disabled": "warning",
  "domain.registrar-changed": "warning",
  "domain.nameservers-changed": "warning",
  "domain.renewed": "info",
  "domain.data-unavailable": "info",
  "cert.expired": "critical",
  "cert.not-yet-valid": "critical",
  "cert.name-mismatch": "critical",
  "cert.untrusted": "critical",
  "cert.chain-incomplete": "critical",
  "cert.expiring": "warning",
  "cert.renewed": "info",
  "host.down": "critical",
  "host.recovered": "info",
  "host.no-website": "info",
  "host.not-public": "info",
  "host.blocked": "info",
  "dns.all-servers-failing": "critical",
  "dns.server-unreachable": "warning",
  "dns.divergence": "warning",
  "dns.changed": "warning",
  "spf.missing": "warning",
  "spf.permissive": "warning",
  "spf.invalid": "warning",
  "dmarc.missing": "warning",
  "dmarc.permissive": "warning",
  "dmarc.invalid": "warning",
  "monitor.offline": "warning",
  "monitor.paused": "warning",
} as const satisfies Record<string, Severity>;

export type Code = keyof typeof SEVERITY_BY_CODE;
export const CODES = Object.keys(SEVERITY_BY_CODE) as Code[];

/** The values that a message is worded from. `context` picks a variant and `count` a plural. */
export type Params = Record<string, string | number | boolean | null | string[]>;

export interface Finding {
  code: Code;
  severity: Severity;
  /** Tells apart findings of one code, such as two nameservers. A new key is a new alert. */
  key: string;
  params: Params;
}

export function finding(code: Code, params: Params = {}, key = ""): Finding {
  return { code, severity: SEVERITY_BY_CODE[code], key, params };
}

export const severityRank = (severity: Severity): number => SEVERITIES.indexOf(severity);

export const worstFirst = (a: { severity: Severity }, b: { severity: Severity }): number =>
  severityRank(b.severity) - severityRank(a.severity);
