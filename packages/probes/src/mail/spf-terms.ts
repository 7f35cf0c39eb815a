import ipaddr from "ipaddr.js";

export interface Term {
  /** A mechanism's name, or `redirect`. */
  name: string;
  qualifier: string;
  target: string | null;
  /** It matches every sender, or so many that it comes to the same. */
  wideOpen: boolean;
}

const MECHANISM =
  /^([+?~-]?)(all|include|a|mx|ptr|ip4|ip6|exists)(?::(.+?))?(?:\/(0|[1-9]\d*))?(?:\/\/(0|[1-9]\d*))?$/;
const MODIFIER = /^([a-z][\w.-]*)=(.*)$/;
const DOMAIN_END = /(\.(?!\d+\.?$)[a-z0-9]([a-z0-9-]*[a-z0-9])?\.?|\})$/;
const MAX_TERM_LENGTH = 500;

/** The terms after `v=spf1` (RFC 7208, section 12), or null if one is malformed. */
export function parseTerms(record: string): Term[] | null {
  const terms: Term[] = [];
  const modifiers = new Set<string>();
  for (const text of record.toLowerCase().split(" ").slice(1).filter(Boolean)) {
    if (
      text.length > MAX_TERM_LENGTH ||
      /[^!-~]|%(?![%_-]|\{[slodiphv]\d*r?[.+,/_=-]*\})/.test(text.replaceAll("%%", ""))
    )
      return null;
    const [, modifier, target = ""] = MODIFIER.exec(text) ?? [];
    if (modifier === "redirect" || modifier === "exp") {
      if (modifiers.has(modifier) || !DOMAIN_END.test(target)) return null;
      modifiers.add(modifier);
      if (modifier === "redirect")
        terms.push({ name: modifier, qualifier: "+", target, wideOpen: false });
    } else if (!modifier) {
      const term = parseMechanism(text);
      if (!term) return null;
      terms.push(term);
    }
  }
  return terms;
}

function parseMechanism(text: string): Term | null {
  const [, qualifier, name, target = null, prefix, prefix6] = MECHANISM.exec(text) ?? [];
  if (!name) return null;
  const term = {
    name,
    qualifier: qualifier || "+",
    target,
    wideOpen: name === "all" || Number(prefix) < 8,
  };
  const fits = (bits: number) => Number(prefix ?? 0) <= bits;
  const namesDomain = target === null || DOMAIN_END.test(target);
  const bare = prefix === undefined && prefix6 === undefined;
  const valid: Record<string, boolean> = {
    all: bare && target === null,
    include: bare && target !== null && namesDomain,
    ptr: bare && namesDomain,
    a: namesDomain && fits(32) && Number(prefix6 ?? 0) <= 128,
    ip4: ipaddr.IPv4.isValidFourPartDecimal(target ?? "") && fits(32) && !prefix6,
    ip6: ipaddr.IPv6.isValid(target ?? "") && fits(128) && !prefix6,
  };
  return valid[name === "mx" ? "a" : name === "exists" ? "include" : name] ? term : null;
}
