import { type Finding, finding } from "../findings.ts";
import { MINUTE, toIso } from "../time.ts";
import type { Verdict } from "../verdict.ts";
import { type DnsReport, RECORD_TYPES, type RecordType, type ServerReport } from "./report.ts";

export const SECOND_LOOK_MS = 3 * MINUTE;

export type DnsObservation =
  /** `varying` says that one server gave different addresses when asked twice. */
  { servers: ServerReport[]; varying: boolean } | { error: string };

type Sets = Partial<Record<RecordType, string[]>>;

export interface DnsState {
  report: DnsReport;
  baseline: Sets;
  /** A difference that awaits its second look, by record type. */
  pending: Partial<Record<RecordType, { seen: string; since: number }>>;
  /** The addresses were seen to rotate, as a CDN's do. */
  rotating: boolean;
  findings: Finding[];
}

const UNCHECKED: DnsState = {
  report: { servers: [], divergent: [], dynamicAddresses: false, takenAt: null, error: null },
  baseline: {},
  pending: {},
  rotating: false,
  findings: [],
};

const DIVERGENT = "divergent";

const isAddressType = (type: RecordType) => type === "a" || type === "aaaa";

const setOf = (server: ServerReport, type: RecordType) =>
  type === "mx" ? (server.mx?.map(({ pref, host }) => `${pref} ${host}`) ?? null) : server[type];

/** `confirmAtOnce` is for a single look with no second to follow. */
export function judgeDns(
  previous: DnsState | null,
  seen: DnsObservation,
  {
    now,
    dynamicAddresses,
    confirmAtOnce,
  }: { now: number; dynamicAddresses: boolean; confirmAtOnce?: boolean },
): Verdict<DnsState> {
  const before = previous ?? UNCHECKED;
  if ("error" in seen) {
    const undelegated = seen.error === "not-delegated";
    const findings = undelegated ? [] : before.findings;
    return {
      state: { ...before, findings, report: { ...before.report, error: seen.error } },
      findings,
      events: [],
      known: !undelegated && before.report.takenAt !== null,
      recheckInMs: 15 * MINUTE,
      wake: undelegated && before.report.error !== seen.error ? ["registration"] : [],
    };
  }

  const findings = failuresOf(seen.servers);
  const events: Finding[] = [];
  const baseline = { ...before.baseline };
  const pending: DnsState["pending"] = {};
  const divergent: RecordType[] = [];
  let rotating = before.rotating || seen.varying;

  for (const type of RECORD_TYPES) {
    const sets = seen.servers.map((server) => setOf(server, type)).filter((set) => set !== null);
    const [to] = sets;
    if (!to) continue;
    const from = baseline[type];
    const waiting = before.pending[type];
    const look = sets.every((set) => set.join() === to.join()) ? to.join() : DIVERGENT;
    // A third set within one second look is rotation, not a move.
    const third =
      waiting &&
      ![waiting.seen, from?.join(), DIVERGENT].includes(look) &&
      waiting.seen !== DIVERGENT;
    if (isAddressType(type) && third) rotating = true;
    const free =
      isAddressType(type) && (rotating || dynamicAddresses) && sets.every((set) => set.length > 0);

    if (free || (look !== DIVERGENT && (!from || from.join() === look))) {
      baseline[type] = to;
      continue;
    }
    const since = waiting?.seen === look ? Math.min(waiting.since, now) : now;
    const confirmed = confirmAtOnce || now - since >= SECOND_LOOK_MS;
    if (confirmed && look !== DIVERGENT) {
      const params = { type: type.toUpperCase(), from: from ?? [], to };
      events.push(finding("dns.changed", params, type === "ns" ? `nameservers:${to}` : ""));
      baseline[type] = to;
      continue;
    }
    pending[type] = { seen: look, since };
    if (confirmed) divergent.push(type);
  }
  if (divergent.length > 0) {
    findings.push(
      finding("dns.divergence", { types: divergent.map((type) => type.toUpperCase()) }),
    );
  }

  const report = {
    servers: seen.servers,
    divergent,
    dynamicAddresses: rotating || dynamicAddresses,
    takenAt: toIso(now),
    error: null,
  };
  const unsettled = findings.length > 0 || Object.keys(pending).length > 0;
  return {
    state: { report, baseline, pending, rotating, findings },
    findings,
    events,
    known: true,
    recheckInMs: unsettled ? SECOND_LOOK_MS : undefined,
    wake: pending.ns && !before.pending.ns ? ["registration"] : [],
  };
}

function failuresOf(servers: ServerReport[]): Finding[] {
  // What the monitor itself may not or cannot dial is not the server's fault.
  const failing = servers.filter(
    ({ error }) => error && error !== "local" && error !== "not-public",
  );
  if (failing.length === servers.length) {
    return [finding("dns.all-servers-failing", { servers: servers.map(({ server }) => server) })];
  }
  return failing.map(({ server, error }) =>
    finding("dns.server-unreachable", { server, reason: error }, server),
  );
}
