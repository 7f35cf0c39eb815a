import { hash, randomBytes } from "node:crypto";

/** Only a secret's hash is stored. With 256 random bits it needs no salt and no slow hash. */
export const hashSecret = (secret: string): string => hash("sha256", secret, "base64url");

export function newSecret(): { token: string; tokenHash: string } {
  const token = randomBytes(32).toString("hex");
  return { token, tokenHash: hashSecret(token) };
}
