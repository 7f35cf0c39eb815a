import { styleText } from "node:util";
import { badgeRank } from "@monitor/core/badge";
import type { DomainReport } from "@monitor/core/report";

const COLOURS = {
  critical: "red",
  warning: "yellow",
  info: "blue",
  unknown: "gray",
  paused: "gray",
  ok: "green",
} as const;

/** A server's text must not steer the terminal. */
export const printable = (text: string): string => text.replace(/\p{Cc}/gu, " ");

const mark = (level: keyof typeof COLOURS) =>
  styleText(COLOURS[level], level.toUpperCase().padEnd(9));

const day = (timestamp: string | null | undefined) => timestamp?.slice(0, 10) ?? "unknown";

/** The worst domains first, each with its problems and their fixes before its facts. */
export function formatReports(reports: DomainReport[]): string {
  return reports
    .toSorted((a, b) => badgeRank(a.status) - badgeRank(b.status))
    .map(formatReport)
    .join("\n\n");
}

function formatReport({
  name,
  status,
  findings,
  registration,
  dns,
  email,
  hosts,
}: DomainReport): string {
  const answering = dns?.servers.filter(({ error }) => !error).length;
  const facts = [
    registration &&
      `Registration: expires ${day(registration.expiresAt)}, registrar ${registration.registrar ?? "unknown"}`,
    dns && `DNS: ${dns.error ?? `${answering} of ${dns.servers.length} nameservers answer`}`,
    email && `Mail: SPF ${email.spfVerdict}, DMARC ${email.dmarcVerdict}`,
    ...hosts.map(
      (host) =>
        `${host.name}: ${host.state} (${host.lastStatusCode ?? host.error ?? "not measured"}), certificate until ${day(host.certificate?.notAfter)}`,
    ),
  ];
  return [
    `${mark(status)}${styleText("bold", name)}`,
    ...findings.flatMap((it) => [
      `  ${mark(it.severity)}${printable(it.message)}`,
      `           ${printable(it.fix)}`,
    ]),
    ...facts.flatMap((fact) => (fact ? styleText("dim", `  ${printable(fact)}`) : [])),
  ].join("\n");
}
