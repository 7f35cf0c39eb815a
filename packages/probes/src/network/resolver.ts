import { Resolver as SystemResolver } from "node:dns/promises";
import { codeOf, DialError } from "./dial-error.ts";

/** `absent` is NXDOMAIN. A name that exists without the asked type has no records. */
export interface Answer<Record> {
  records: Record[];
  absent: boolean;
}

/** Asks the recursive resolvers. A lookup that tells nothing rejects with a `DialError`. */
export interface Resolver {
  a(name: string): Promise<Answer<string>>;
  aaaa(name: string): Promise<Answer<string>>;
  ns(name: string): Promise<Answer<string>>;
  mx(name: string): Promise<Answer<{ priority: number; exchange: string }>>;
  /** Each record is a list of strings. */
  txt(name: string): Promise<Answer<string[]>>;
}

async function answerOf<Record>(lookup: Promise<Record[]>): Promise<Answer<Record>> {
  try {
    return { records: await lookup, absent: false };
  } catch (cause) {
    const code = codeOf(cause);
    if (code === "ENODATA") return { records: [], absent: false };
    if (code === "ENOTFOUND" || code === "EBADNAME") return { records: [], absent: true };
    const unanswered = code === "ETIMEOUT" || code === "ECONNREFUSED";
    throw new DialError(unanswered ? "dns-timeout" : "dns-error", { cause });
  }
}

/** Not `dns.lookup`, where two hanging names block the whole process. */
export function createResolver(servers: readonly string[] | undefined, timeout: number): Resolver {
  const resolver = new SystemResolver({ timeout, tries: 2 });
  if (servers) resolver.setServers(servers);
  return {
    a: (name) => answerOf(resolver.resolve4(name)),
    aaaa: (name) => answerOf(resolver.resolve6(name)),
    ns: (name) => answerOf(resolver.resolveNs(name)),
    mx: (name) => answerOf(resolver.resolveMx(name)),
    txt: (name) => answerOf(resolver.resolveTxt(name)),
  };
}
