import type { Assessment } from "@monitor/core/mail/judge";
import type { Resolver } from "../network/resolver.ts";
import { parseTerms, type Term } from "./spf-terms.ts";

const MAX_LOOKUPS = 10;
const MAX_VOID_LOOKUPS = 2;

class Invalid extends Error {}

/** Judges the whole record and all that it includes. Rejects if DNS does not answer. */
export async function assessSpf(resolver: Resolver, domain: string): Promise<Assessment> {
  let lookups = 0;
  let voids = 0;

  async function recordsAt(name: string) {
    const { records } = await resolver.txt(name);
    return records.map((strings) => strings.join("")).filter((text) => /^v=spf1( |$)/i.test(text));
  }

  /** Spends a lookup, and gives what an included or redirected record does with a stranger. */
  async function follow({ name, target }: Term, current: string): Promise<string | null> {
    if (++lookups > MAX_LOOKUPS) throw new Invalid("too-many-lookups");
    // A macro depends on the sender, so it can be counted but not followed.
    if (target?.includes("%") || name === "ptr") return null;
    const asked = target ?? current;
    if (name === "include" || name === "redirect")
      return forStranger(asked, await recordsAt(asked));
    const answers = await Promise.all(
      name === "mx" ? [resolver.mx(asked)] : [resolver.a(asked), resolver.aaaa(asked)],
    );
    if (answers.every(({ records }) => records.length === 0) && ++voids > MAX_VOID_LOOKUPS)
      throw new Invalid("void-lookups");
    return null;
  }

  /** The qualifier that a sender whom the record does not list would get. */
  async function forStranger(name: string, [record, second]: string[]): Promise<string | null> {
    if (record === undefined) throw new Invalid("include-without-spf");
    if (second !== undefined) throw new Invalid("several-records");
    const terms = parseTerms(record);
    if (!terms) throw new Invalid("syntax");

    let decided: string | null = null;
    for (const term of terms.filter((it) => it.name !== "redirect")) {
      const included = /^(all|ip4|ip6)$/.test(term.name) ? null : await follow(term, name);
      if (term.name === "all") return decided ?? term.qualifier;
      if (included === "+" || (term.wideOpen && term.qualifier === "+")) decided ??= term.qualifier;
    }
    const redirect = terms.find((it) => it.name === "redirect");
    const fallback = redirect ? await follow(redirect, name) : "?";
    return decided ?? fallback;
  }

  const records = await recordsAt(domain);
  const [record] = records;
  if (record === undefined) return { record: null, verdict: "missing", reason: null };
  try {
    const qualifier = await forStranger(domain, records);
    const open = qualifier === "+" || qualifier === "?";
    return { record, verdict: open ? "permissive" : "ok", reason: open ? "anyone-may-send" : null };
  } catch (error) {
    if (error instanceof Invalid) return { record, verdict: "invalid", reason: error.message };
    throw error;
  }
}
