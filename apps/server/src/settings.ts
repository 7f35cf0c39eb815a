import net from "node:net";
import { SECOND } from "@monitor/core/time";
import envPaths from "env-paths";
import ipaddr from "ipaddr.js";
import * as v from "valibot";
import { OperatorError } from "./operator-error.ts";

const numberFrom = (min: number, max: number, message: string) =>
  v.pipe(
    v.string(),
    v.transform(Number),
    v.number(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );

const listOf = (isValid: (item: string) => boolean, message: string) =>
  v.pipe(
    v.string(),
    v.transform((text) => text.split(/[\s,]+/).filter(Boolean)),
    v.everyItem(isValid, message),
  );

const isLink = (text: string) => /^https?:$/.test(URL.parse(text)?.protocol ?? "");

function isResolver(text: string): boolean {
  const url = URL.parse(`dns://${text}`);
  return (
    net.isIP(text) > 0 ||
    (url?.host === text && url.port !== "0" && net.isIP(url.hostname.replace(/^\[|\]$/g, "")) > 0)
  );
}

const PORT_RANGE = "must be a whole number from 0 to 65535";

const Environment = v.object({
  PORT: v.optional(v.pipe(numberFrom(0, 65_535, PORT_RANGE), v.integer(PORT_RANGE)), "8080"),
  HOST: v.optional(v.string(), "127.0.0.1"),
  MONITOR_PUBLIC_URL: v.optional(
    v.pipe(v.string(), v.check(isLink, "must be an http or https URL")),
  ),
  DATABASE_URL: v.optional(
    v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, "must begin with postgres://")),
  ),
  MONITOR_DATA_DIR: v.optional(v.string(), () => envPaths("domain-monitor", { suffix: "" }).data),
  MONITOR_CHECK_INTERVAL: v.optional(
    numberFrom(5, 86_400, "must be from 5 to 86400 seconds"),
    "60",
  ),
  MONITOR_ALLOW_NETWORKS: v.optional(
    listOf(ipaddr.isValidCIDR, "must be CIDRs, such as 10.0.0.0/8"),
    "",
  ),
  MONITOR_DNS_SERVERS: v.optional(
    listOf(isResolver, "must be IP addresses, each with an optional port"),
  ),
  MONITOR_CANARIES: v.optional(
    listOf(isLink, "must be http or https URLs"),
    "https://www.cloudflare.com,https://www.google.com,https://www.wikipedia.org",
  ),
  MONITOR_REGISTRY_RATE: v.optional(numberFrom(0.01, 1000, "must be from 0.01 to 1000"), "1"),
});

export function readSettings(env: NodeJS.ProcessEnv) {
  const parsed = v.safeParse(
    Environment,
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (!parsed.success)
    throw new OperatorError(`${v.getDotPath(parsed.issues[0])} ${parsed.issues[0].message}.`);
  const { output } = parsed;
  return {
    port: output.PORT,
    host: output.HOST,
    publicUrl: output.MONITOR_PUBLIC_URL?.replace(/\/$/, ""),
    databaseUrl: output.DATABASE_URL,
    dataDir: output.MONITOR_DATA_DIR,
    checkIntervalMs: Math.round(output.MONITOR_CHECK_INTERVAL) * SECOND,
    allowNetworks: output.MONITOR_ALLOW_NETWORKS.map((cidr) => ipaddr.parseCIDR(cidr)),
    dnsServers: output.MONITOR_DNS_SERVERS,
    canaries: output.MONITOR_CANARIES,
    registryRate: output.MONITOR_REGISTRY_RATE,
  };
}

export type Settings = ReturnType<typeof readSettings>;

export function publicUrlOf({ publicUrl, host, port }: Settings): string {
  const reachable = host === "0.0.0.0" || host === "::" ? "localhost" : host;
  return publicUrl ?? `http://${net.isIPv6(reachable) ? `[${reachable}]` : reachable}:${port}`;
}
