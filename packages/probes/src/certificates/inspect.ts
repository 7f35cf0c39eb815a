import { hash, X509Certificate } from "node:crypto";
import net from "node:net";
import type { DetailedPeerCertificate, TLSSocket } from "node:tls";
import type { CertificateObservation } from "@monitor/core/certificates/observation";
import { HOUR } from "@monitor/core/time";
import { LRUCache } from "lru-cache";
import { download } from "../network/download.ts";
import type { Network } from "../network/network.ts";

const MAX_DEPTH = 6;
const MAX_ISSUER_BYTES = 64 * 1024;
/** OpenSSL reports one error only, so one of these leaves trust undecided. */
const DATE_ERRORS = ["CERT_HAS_EXPIRED", "CERT_NOT_YET_VALID"];
const MISSING_ISSUER_ERRORS = [
  "UNABLE_TO_VERIFY_LEAF_SIGNATURE",
  "UNABLE_TO_GET_ISSUER_CERT_LOCALLY",
];

export interface Handshake {
  chain: Buffer[];
  error: string | null;
}

export function readHandshake(socket: TLSSocket): Handshake {
  const chain = new Set<DetailedPeerCertificate>();
  // Not getPeerX509Certificate, which leaks. A root is its own issuer.
  for (
    let it = socket.getPeerCertificate(true);
    it?.raw && !chain.has(it);
    it = it.issuerCertificate
  )
    chain.add(it);
  return {
    chain: [...chain].map(({ raw }) => raw),
    error: socket.authorized ? null : String(socket.authorizationError),
  };
}

const signs = (issuer: X509Certificate, child: X509Certificate) =>
  child.checkIssued(issuer) && child.verify(issuer.publicKey);

const commonName = (name = "") =>
  (/^CN=(.*)$/m.exec(name)?.[1] ?? name.replaceAll("\n", ", ")).slice(0, 200);

export function createCertificateInspector(network: Network) {
  let roots: X509Certificate[] | undefined;
  const inspected = new LRUCache<string, Promise<CertificateObservation>>({
    max: 50_000,
    ttl: HOUR,
  });

  /** The chain up to the first certificate that a root signed, leaving out spare cross-signatures. */
  function pathToRoot(chain: X509Certificate[]): X509Certificate[] | null {
    roots ??= network.roots.map((pem) => new X509Certificate(pem));
    for (const [index, certificate] of chain.entries()) {
      if (roots.some((root) => signs(root, certificate))) return chain.slice(0, index + 1);
      const issuer = chain[index + 1];
      if (!issuer?.ca || !signs(issuer, certificate)) break;
    }
    return null;
  }

  async function completesByAia(chain: X509Certificate[]): Promise<boolean> {
    const link = /^CA Issuers - URI:(http.*)$/m.exec(chain.at(-1)?.infoAccess ?? "")?.[1];
    if (!link || chain.length >= MAX_DEPTH) return false;
    const { body } = await download(network, link, { maxBytes: MAX_ISSUER_BYTES });
    const longer = [...chain, new X509Certificate(body)];
    return pathToRoot(longer) !== null || completesByAia(longer);
  }

  async function inspect(leaf: X509Certificate, { chain: raw, error }: Handshake, host: string) {
    const served = [leaf, ...raw.slice(1, MAX_DEPTH).map((der) => new X509Certificate(der))];
    const path = pathToRoot(served);
    const trusted = error === null || (DATE_ERRORS.includes(error) && path !== null);
    const lacksIssuer = !path && [...MISSING_ISSUER_ERRORS, ...DATE_ERRORS].includes(error ?? "");
    const incomplete = lacksIssuer && (await completesByAia(served).catch(() => false));
    const first = (path ?? [leaf]).reduce((a, b) => (b.validToDate < a.validToDate ? b : a));
    return {
      fingerprint: leaf.fingerprint256,
      subject: commonName(leaf.subject) || host,
      issuer: commonName(leaf.issuer),
      notBefore: leaf.validFromDate.getTime(),
      notAfter: first.validToDate.getTime(),
      endsWith: first === leaf ? null : commonName(first.subject),
      nameMatches: Boolean(
        net.isIP(host)
          ? leaf.checkIP(host)
          : leaf.checkHost(host, { subject: "never", partialWildcards: false }),
      ),
      chain: trusted ? "trusted" : incomplete ? "incomplete" : "untrusted",
    } satisfies CertificateObservation;
  }

  return async (handshake: Handshake, host: string): Promise<CertificateObservation | null> => {
    const [der] = handshake.chain;
    if (!der) return null;
    const key = `${host} ${handshake.error} ${handshake.chain.map((it) => hash("sha256", it))}`;
    const observation = inspected.get(key) ?? inspect(new X509Certificate(der), handshake, host);
    inspected.set(key, observation, { noUpdateTTL: true });
    return observation;
  };
}
