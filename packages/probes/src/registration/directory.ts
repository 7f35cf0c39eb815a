import { DAY, HOUR } from "@monitor/core/time";
import * as v from "valibot";
import { download } from "../network/download.ts";
import type { Network } from "../network/network.ts";

const BOOTSTRAP_URL = "https://data.iana.org/rdap/dns.json";
const MAX_BOOTSTRAP_BYTES = 2 * 1024 * 1024;

const Bootstrap = v.object({
  services: v.array(v.tuple([v.array(v.string()), v.array(v.string())])),
});

/** The most used TLDs, for when IANA cannot be reached. */
const BUILT_IN = new Map([
  ["com", "https://rdap.verisign.com/com/v1/"],
  ["net", "https://rdap.verisign.com/net/v1/"],
  ["org", "https://rdap.publicinterestregistry.org/rdap/"],
]);

/** Gives a function that finds a name's RDAP server by its longest suffix in IANA's bootstrap. */
export function createDirectory(network: Network): (name: string) => Promise<string | null> {
  let servers = new Map<string, string>();
  let refresh = { done: Promise.resolve(), at: -Infinity, goodForMs: 0 };

  async function fetchBootstrap() {
    const { body } = await download(network, BOOTSTRAP_URL, { maxBytes: MAX_BOOTSTRAP_BYTES });
    const { services } = v.parse(Bootstrap, JSON.parse(body.toString()));
    servers = new Map(
      services.flatMap(([suffixes, links]) => {
        const link = links.find((it) => it.startsWith("https:")) ?? links[0];
        return link ? suffixes.map((suffix) => [suffix, link.replace(/\/?$/, "/")] as const) : [];
      }),
    );
    refresh.goodForMs = DAY;
  }

  return async (name) => {
    const now = network.clock.now();
    if (Math.abs(now - refresh.at) >= refresh.goodForMs) {
      // On failure the last copy serves, and the next try is in an hour.
      refresh = { done: fetchBootstrap().catch(() => {}), at: now, goodForMs: HOUR };
    }
    await refresh.done;
    const suffixes = name.split(".").map((_, index, labels) => labels.slice(index + 1).join("."));
    return (
      suffixes.map((suffix) => servers.get(suffix) ?? BUILT_IN.get(suffix)).find(Boolean) ?? null
    );
  };
}
