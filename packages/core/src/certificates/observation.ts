export interface CertificateObservation {
  fingerprint: string;
  subject: string;
  issuer: string;
  notBefore: number;
  /** The earliest end on the path. */
  notAfter: number;
  /** The intermediate that ends before the leaf, if one does. */
  endsWith: string | null;
  nameMatches: boolean;
  /** Whether it leads to a trusted root, dates aside. */
  chain: "trusted" | "incomplete" | "untrusted";
}
