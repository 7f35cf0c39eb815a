import { type Clock, DAY } from "@monitor/core/time";
import { createNetwork } from "@monitor/probes/network/network";
import packet, { type Answer } from "dns-packet";
import ipaddr from "ipaddr.js";
import { type MintOptions, mint } from "./authority.ts";
import { answerFrom, RCODES, serveDns } from "./dns.ts";
import { createListeners } from "./listeners.ts";
import { type Registration, rdapRecord } from "./rdap.ts";
import { serveSite } from "./web.ts";

export interface Nameserver {
  name: string;
  /** It answers every query with this error. */
  failure?: keyof typeof RCODES;
  /** Its own zone, in place of the shared records. */
  records?: Answer[];
}

function stoppedClock(): Clock {
  const time = Date.now();
  return { now: () => time };
}

/** A stand-in internet with the TLD `com`, on loopback. Its clock stands still until advanced. */
export async function startTestbed({ source = stoppedClock() } = {}) {
  let offset = 0;
  const clock = {
    now: () => source.now() + offset,
    advance(ms: number) {
      offset += ms;
    },
  };
  const listeners = createListeners();
  const root = await mint("Testbed Root");
  const issuer = await mint("Testbed CA", { issuer: root });
  const records: Answer[] = [{ name: "com", type: "NS", data: "a.nic.com" }];
  const domains = new Map<string, { registration: Registration; servers: Nameserver[] }>();

  let addresses = 0;
  function addAddress(name: string): string {
    const data = `198.18.${++addresses >> 8}.${addresses % 256}`;
    records.push({ name, type: "A", data });
    return data;
  }

  function setRecords(name: string, type: "A" | "TXT", values: string[]) {
    const others = records.filter((record) => record.name !== name || record.type !== type);
    records.splice(0, Infinity, ...others, ...values.map((data) => ({ name, type, data })));
  }

  const certify = (name: string, options?: MintOptions) =>
    mint(name, {
      names: [name],
      issuer,
      notBefore: clock.now() - 80 * DAY,
      notAfter: clock.now() + 300 * DAY,
      ...options,
    });

  const addSite = async (name: string) =>
    serveSite(listeners, addAddress(name), { certificate: await certify(name), status: 200 });

  async function addNameserver(name: string): Promise<Nameserver> {
    const server: Nameserver = { name };
    await serveDns(listeners, addAddress(name), (question) =>
      server.failure
        ? { flags: RCODES[server.failure] }
        : answerFrom(server.records ?? records, question, packet.AUTHORITATIVE_ANSWER),
    );
    return server;
  }

  /** A healthy domain with two nameservers, strict mail records and a site. */
  async function addDomain(name: string) {
    const servers = await Promise.all(
      [1, 2].map((n) => addNameserver(`ns${n}.${name}.hoster.example`)),
    );
    const nameservers = servers.map((server) => server.name);
    records.push(...nameservers.map((data) => ({ name, type: "NS" as const, data })));
    setRecords(name, "TXT", ["v=spf1 -all"]);
    setRecords(`_dmarc.${name}`, "TXT", ["v=DMARC1; p=reject"]);
    const registration: Registration = {
      expiresAt: clock.now() + 400 * DAY,
      statuses: ["client transfer prohibited"],
      registrar: "Example Registrar",
      dnssec: true,
      nameservers,
      httpStatus: 200,
    };
    domains.set(name, { registration, servers });
    return { name, registration, servers, site: await addSite(name) };
  }

  const resolver = await serveDns(listeners, addAddress("resolver.example"), (question) => {
    const zone = domains.get(question.name.split(".").slice(-2).join("."));
    const dead = zone?.servers.every(({ failure }) => failure);
    return dead
      ? { flags: RCODES.SERVFAIL }
      : answerFrom(records, question, packet.RECURSION_AVAILABLE);
  });
  await serveDns(listeners, addAddress("a.nic.com"), ({ name }) => {
    const delegation = domains.get(name)?.registration.nameservers;
    return delegation
      ? { authorities: delegation.map((data) => ({ name, type: "NS", data })) }
      : { flags: RCODES.NXDOMAIN };
  });
  (await addSite("data.iana.org")).handle = (_, response) =>
    response.end(JSON.stringify({ services: [[["com"], ["https://rdap.nic.com/"]]] }));
  (await addSite("rdap.nic.com")).handle = (request, response) => {
    const name = request.url?.split("/").at(-1) ?? "";
    const registration = domains.get(name)?.registration;
    response
      .writeHead(registration?.httpStatus ?? 404)
      .end(registration && JSON.stringify(rdapRecord(name, registration)));
  };
  await addSite("canary.example");

  const network = createNetwork({
    clock,
    transport: listeners.transport,
    dnsServers: [resolver],
    allowNetworks: [ipaddr.parseCIDR("198.18.0.0/15")],
    roots: [root.cert],
    timeouts: { exchange: 3000, query: 800 },
  });
  const { uplink, close } = listeners;
  return {
    clock,
    network,
    canary: "https://canary.example",
    uplink,
    records,
    setRecords,
    certify,
    addSite,
    addDomain,
    close,
  };
}
