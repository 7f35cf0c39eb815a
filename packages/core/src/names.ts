import { parse } from "tldts";
import { toASCII, toUnicode } from "tr46";

const MAX_INPUT_LENGTH = 4096;
const LABEL = /^(?!-)[a-z0-9_-]{1,63}(?<!-)$/;
/** A link's scheme and user, then its host and port. */
const AUTHORITY = /^(?:[a-z][a-z0-9+.-]*:\/\/)?(?:[^/?#@]*@)?([^/?#]*?)(?::(\d{1,5}))?(?:[/?#]|$)/i;

/** Each reason has its words under `names`. */
type Refused = { ok: false; reason: string };

const refuse = (reason: string): Refused => ({ ok: false, reason });

function parseHost(input: string): { ok: true; host: string; port: number } | Refused {
  if (input.length > MAX_INPUT_LENGTH) return refuse("too-long");
  const [, typed = "", port = "443"] = AUTHORITY.exec(input.trim()) ?? [];
  if (typed === "") return refuse("empty");
  if (typed.includes(":")) return refuse("address");
  const host = toASCII(typed, { checkBidi: true, checkJoiners: true })?.replace(/\.$/, "");
  if (!host) return refuse("characters");
  const labels = host.split(".");
  if (host.length > 253 || labels.some((label) => label.length > 63)) return refuse("too-long");
  if (!labels.every((label) => LABEL.test(label))) return refuse("characters");
  if (Number(port) < 1 || Number(port) > 65_535) return refuse("port");
  return { ok: true, host, port: Number(port) };
}

/** Reduces a name or a link to its registrable domain, and keeps a typed subdomain as `label`. */
export function parseDomainName(
  input: string,
): { ok: true; name: string; label: string; hostOnly: boolean } | Refused {
  const parsed = parseHost(input);
  if (!parsed.ok) return parsed;
  const { host } = parsed;
  // A browser reads a name that ends in a number as an address: 127.1, 0x7f.1.
  if (/(^|\.)(\d+|0x[0-9a-f]*)$/.test(host)) return refuse("address");
  if (!host.includes(".")) return refuse("one-label");

  const registered = parse(host, { extractHostname: false }).domain;
  if (!registered) return refuse("suffix");
  const name =
    parse(host, { extractHostname: false, allowPrivateDomains: true }).domain ?? registered;
  return { ok: true, name, label: host.slice(0, -name.length - 1), hostOnly: name !== registered };
}

/** Takes a label, or a full name or link within the domain. Blank and `@` mean the apex. */
export function parseHostLabel(
  input: string,
  domain: string,
): { ok: true; label: string; port: number } | Refused {
  const parsed = parseHost(input.trim().replace(/^@?(?=$|:\d)/, domain));
  if (!parsed.ok) return parsed;
  const { host, port } = parsed;
  const within = `.${host}`.endsWith(`.${domain}`);
  if (!within && input.includes("://")) return refuse("other-domain");
  const label = within ? host.slice(0, -domain.length - 1) : host;
  return hostName(label, domain).length > 253 ? refuse("too-long") : { ok: true, label, port };
}

export const hostName = (label: string, domain: string): string =>
  label ? `${label}.${domain}` : domain;

export const toUnicodeName = (name: string): string =>
  name.includes("xn--") ? toUnicode(name).domain : name;

/** DNS names compare without case or final dot. The root stays a dot. */
export const canonicalName = (name: string): string => name.toLowerCase().replace(/(?<=.)\.$/, "");

export const sortedSet = (values: Iterable<string>): string[] => [...new Set(values)].sort();
