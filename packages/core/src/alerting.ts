import { isDnsFailure } from "./failures.ts";
import type { Code, Finding } from "./findings.ts";

/** Changes are no state that could clear, so each colours a badge until it is acknowledged. */
export const CHANGE_CODES: readonly Code[] = [
  "domain.lock-removed",
  "domain.dnssec-disabled",
  "domain.registrar-changed",
  "domain.nameservers-changed",
  "dns.changed",
];

/** `domain.expiring` alerts through each member's own reminders instead. */
export const alertsWhenOpened = (code: Code): boolean =>
  code !== "domain.expiring" && code !== "domain.data-unavailable";

export const notifies = ({ code, severity }: Pick<Finding, "code" | "severity">): boolean =>
  severity !== "info" || code === "host.recovered";

type Stated = Pick<Finding, "code" | "params">;

/** Whether a fault in the domain's registration or DNS would also produce this finding. */
export const mayFollowFromDns = ({ code, params }: Stated): boolean =>
  code === "host.no-website" ||
  (code === "host.down" && isDnsFailure(params.reason) && !params.hop);

const CONSEQUENCES: Partial<Record<Code, (finding: Stated) => boolean>> = {
  "domain.unregistered": () => true,
  "domain.status": mayFollowFromDns,
  "dns.all-servers-failing": mayFollowFromDns,
};

/** Gives a test for the findings of one domain that only follow from another of them. */
export function explainedAmong(findings: readonly Stated[]): (finding: Stated) => boolean {
  const causes = findings.filter(({ code }) => code in CONSEQUENCES);
  return (finding) =>
    causes.some(({ code }) => code !== finding.code && CONSEQUENCES[code]?.(finding));
}
