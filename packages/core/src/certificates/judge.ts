import { type Code, type Finding, finding } from "../findings.ts";
import { DAY, daysUntil, toIso } from "../time.ts";
import type { Verdict } from "../verdict.ts";
import type { CertificateObservation } from "./observation.ts";
import type { CertificateReport } from "./report.ts";

const REMEMBERED_FINGERPRINTS = 6;

type Hop = { host: string; certificate: CertificateObservation };

export interface CertificateState {
  report: CertificateReport | null;
  own: CertificateObservation | null;
  hop: Hop | null;
  seen: string[];
  /** The lifetime in days that the host was last seen to renew with. */
  renewsWithDays: number | null;
}

function faultsOf(certificate: CertificateObservation, now: number): Code[] {
  const faults: Code[] = [];
  if (now > certificate.notAfter) faults.push("cert.expired");
  else if (now < certificate.notBefore) faults.push("cert.not-yet-valid");
  else if (certificate.chain === "untrusted") faults.push("cert.untrusted");
  else if (certificate.chain === "incomplete") faults.push("cert.chain-incomplete");
  if (!certificate.nameMatches) faults.push("cert.name-mismatch");
  return faults;
}

export const stopsVisitors = (certificate: CertificateObservation, now: number): boolean =>
  faultsOf(certificate, now).length > 0;

const lifetimeDays = ({ notBefore, notAfter }: CertificateObservation) =>
  (notAfter - notBefore) / DAY;

/** A null `own` or an undefined `hop` was not seen this time, and stays as it was. */
export function judgeCertificate(
  previous: CertificateState | null,
  served: { own: CertificateObservation | null; hop: Hop | null | undefined },
  { now }: { now: number },
): Verdict<CertificateState> {
  const old = previous?.own ?? null;
  const own = served.own ?? old;
  const hop = served.hop === undefined ? (previous?.hop ?? null) : served.hop;
  const seen = previous?.seen ?? [];
  if (!own) {
    return {
      state: { report: null, own, hop, seen, renewsWithDays: null },
      findings: [],
      events: [],
      known: false,
    };
  }

  const faults = faultsOf(own, now);
  const unseen = !seen.includes(own.fingerprint);
  const renewed = old !== null && unseen && faults.length === 0 && own.notAfter > old.notAfter;
  const renewsWithDays = renewed
    ? Math.round(lifetimeDays(own))
    : (previous?.renewsWithDays ?? null);
  const { fingerprint, subject, issuer } = own;
  const dates = { notBefore: toIso(own.notBefore), notAfter: toIso(own.notAfter) };

  return {
    state: {
      report: {
        fingerprint,
        subject,
        issuer,
        ...dates,
        trusted: faults.length === 0,
        error: faults[0] ?? null,
      },
      own,
      hop,
      seen: unseen ? [fingerprint, ...seen].slice(0, REMEMBERED_FINGERPRINTS) : seen,
      renewsWithDays,
    },
    findings: [
      ...faults.map((code) => about(code, own, null)),
      ...expiring(own, renewsWithDays, now),
      ...(hop
        ? faultsOf(hop.certificate, now).map((code) => about(code, hop.certificate, hop.host))
        : []),
    ],
    events: renewed
      ? [finding("cert.renewed", { from: toIso(old.notAfter), to: dates.notAfter })]
      : [],
    known: true,
  };
}

function about(code: Code, certificate: CertificateObservation, hop: string | null): Finding {
  const { subject, issuer, endsWith, fingerprint } = certificate;
  const context = hop ? "hop" : endsWith ? "intermediate" : null;
  const dates = { notBefore: toIso(certificate.notBefore), notAfter: toIso(certificate.notAfter) };
  return finding(code, { subject, issuer, endsWith, hop, context, ...dates }, fingerprint);
}

function expiring(
  certificate: CertificateObservation,
  renewsWithDays: number | null,
  now: number,
): Finding[] {
  const life = lifetimeDays(certificate);
  const shortLived = (life > 3 && life <= 7) || (life < 56 && Math.round(life) === renewsWithDays);
  const [warningDays, criticalDays] =
    shortLived && !certificate.endsWith ? [life / 4, life / 10] : [14, 3];
  const daysLeft = (certificate.notAfter - now) / DAY;
  if (daysLeft < 0 || daysLeft > warningDays) return [];
  const base = about("cert.expiring", certificate, null);
  const params = { ...base.params, count: daysUntil(certificate.notAfter, now) };
  return [{ ...base, params, severity: daysLeft <= criticalDays ? "critical" : "warning" }];
}
