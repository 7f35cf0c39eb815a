import "reflect-metadata";
import { KeyObject, type webcrypto } from "node:crypto";
import * as x509 from "@peculiar/x509";

const ALGORITHM = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };

export interface Minted {
  certificate: x509.X509Certificate;
  keys: CryptoKeyPair;
  /** PEM, as a server needs them: the chain without its root, and the key. */
  cert: string;
  key: string;
}

export interface MintOptions {
  /** A certificate without names is an authority. */
  names?: string[];
  /** Without one it signs itself. */
  issuer?: Minted | undefined;
  notBefore?: number;
  notAfter?: number;
}

export async function mint(subject: string, options: MintOptions = {}): Promise<Minted> {
  const { names, issuer, notBefore = Date.UTC(2000, 0), notAfter = Date.UTC(2090, 0) } = options;
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ["sign", "verify"]);
  const certificate = await x509.X509CertificateGenerator.create({
    subject: `CN=${subject}`,
    issuer: issuer?.certificate.subject ?? `CN=${subject}`,
    notBefore: new Date(notBefore),
    notAfter: new Date(notAfter),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [
      new x509.BasicConstraintsExtension(!names, undefined, true),
      ...(names
        ? [
            new x509.SubjectAlternativeNameExtension(
              names.map((value) => ({ type: "dns" as const, value })),
            ),
          ]
        : []),
    ],
  });
  const isRoot = issuer?.certificate.subject === issuer?.certificate.issuer;
  const key = KeyObject.from(keys.privateKey as webcrypto.CryptoKey).export({
    type: "pkcs8",
    format: "pem",
  });
  return {
    certificate,
    keys,
    cert: `${certificate}\n${isRoot ? "" : issuer?.cert}`,
    key: String(key),
  };
}
