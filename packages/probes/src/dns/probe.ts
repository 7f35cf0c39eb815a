import type { DnsObservation } from "@monitor/core/dns/judge";
import type { ServerReport } from "@monitor/core/dns/report";
import { canonicalName, sortedSet } from "@monitor/core/names";
import type { Answer, RecordType } from "dns-packet";
import { DialError, failureOf } from "../network/dial-error.ts";
import type { Network } from "../network/network.ts";
import { query, type Reply } from "./query.ts";

const MAX_SERVERS = 13;
const MAX_ADDRESSES = 4;
const MAX_RECORDS = 100;
const PARENTS_ASKED = 3;

/** A reply that is no answer; its message is the reason. */
class Lame extends Error {}

function reasonOf(error: unknown): string {
  const first = (error as AggregateError).errors?.[0] ?? error;
  return first instanceof Lame ? first.message : failureOf(first);
}

function valuesIn(records: Answer[] | undefined, name: string, type: RecordType): string[] {
  const values = (records ?? []).flatMap((record) => {
    if (record.type !== type || canonicalName(record.name) !== name) return [];
    if (record.type === "MX")
      return `${record.data.preference} ${canonicalName(record.data.exchange)}`;
    return "data" in record ? canonicalName(String(record.data)) : [];
  });
  return sortedSet(values).slice(0, MAX_RECORDS);
}

/** Takes the delegation from the parent, and asks each server that it lists. */
export async function probeDns(network: Network, name: string): Promise<DnsObservation> {
  try {
    const referral = await askParent(network, name);
    const names = valuesIn(
      [...(referral.answers ?? []), ...(referral.authorities ?? [])],
      name,
      "NS",
    );
    if (names.length === 0) return { error: "not-delegated" };

    const looks = await Promise.all(
      names.slice(0, MAX_SERVERS).map((server) => askServer(network, server, name, referral)),
    );
    const servers = looks.map(({ report }) => report);
    if (servers.every(({ error }) => error === "local" || error === "not-public"))
      return { error: `${servers[0]?.error}` };
    // Silence is the servers' own only if our network still works after it.
    if (servers.some(({ error }) => error)) await askParent(network, name);
    return { servers, varying: looks.some(({ varying }) => varying) };
  } catch (error) {
    return { error: reasonOf(error) };
  }
}

async function askParent(network: Network, name: string): Promise<Reply> {
  const labels = name.split(".");
  for (let depth = 1; depth < labels.length; depth++) {
    const { records } = await network.resolver.ns(labels.slice(depth).join("."));
    if (records.length === 0) continue;
    return Promise.any(
      records.slice(0, PARENTS_ASKED).map(async (server) => {
        const reply = await query(network, server, name, "NS");
        if (reply.rcode !== "NOERROR" && reply.rcode !== "NXDOMAIN")
          throw new DialError("dns-error");
        return reply;
      }),
    );
  }
  throw new DialError("dns-error");
}

async function askServer(network: Network, server: string, name: string, referral: Reply) {
  async function askAddress(address: string) {
    const ask = async (type: RecordType) => {
      const reply = await query(network, address, name, type);
      if (reply.rcode !== "NOERROR")
        throw new Lame(reply.rcode === "REFUSED" ? "query-refused" : "server-failure");
      if (!reply.flag_aa) throw new Lame("not-authoritative");
      return valuesIn(reply.answers, name, type);
    };
    const [ns, a, again, aaaa, exchanges] = await Promise.all([
      ask("NS"),
      ask("A"),
      ask("A"),
      ask("AAAA"),
      ask("MX"),
    ]);
    const mx = exchanges.map((it) => ({
      pref: Number.parseInt(it, 10),
      host: it.slice(it.indexOf(" ") + 1),
    }));
    return { report: { server, ns, a, aaaa, mx, error: null }, varying: a.join() !== again.join() };
  }

  try {
    const glue = (["A", "AAAA"] as const).flatMap((type) =>
      valuesIn(referral.additionals, server, type),
    );
    const addresses = glue.length > 0 ? glue : await network.dialer.addresses(server);
    return await Promise.any(addresses.slice(0, MAX_ADDRESSES).map(askAddress));
  } catch (error) {
    const report: ServerReport = {
      server,
      ns: null,
      a: null,
      aaaa: null,
      mx: null,
      error: reasonOf(error),
    };
    return { report, varying: false };
  }
}
