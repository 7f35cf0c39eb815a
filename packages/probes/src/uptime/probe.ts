import { once } from "node:events";
import net from "node:net";
import tls from "node:tls";
import type { FailureReason } from "@monitor/core/failures";
import type { SiteObservation, SiteOutcome } from "@monitor/core/uptime/observation";
import { CookieJar } from "tough-cookie";
import {
  createCertificateInspector,
  type Handshake,
  readHandshake,
} from "../certificates/inspect.ts";
import { DialError, failureOf } from "../network/dial-error.ts";
import { endpointOf, REDIRECT_STATUSES, USER_AGENT } from "../network/download.ts";
import type { Network } from "../network/network.ts";
import { type Head, readHead } from "./head.ts";
import { createWitnesses } from "./witnesses.ts";

const MAX_REDIRECTS = 10;

/** These could as well be the monitor's own network. */
const WITHOUT_REPLY: FailureReason[] = ["timeout", "unreachable", "dns-timeout", "dns-error"];

/** One request of a visit, filled in as far as it gets. */
interface Step {
  url: URL;
  address?: string;
  handshake?: Handshake;
}

export function createSiteProbe(network: Network, { canaries }: { canaries: string[] }) {
  const inspect = createCertificateInspector(network);
  const witnesses = createWitnesses(network, canaries);
  const certificateOf = async ({ handshake, url }: Step) =>
    handshake ? inspect(handshake, endpointOf(url).host) : null;

  async function probe({ name, port }: { name: string; port: number }): Promise<SiteObservation> {
    witnesses.introduce();
    const own: Step = { url: new URL(`https://${name}:${port}/`) };
    const steps = [own];
    const outcome = await visit(network, steps).catch(
      (error): SiteOutcome => ({ answered: false, reason: failureOf(error) }),
    );

    const hops: NonNullable<SiteObservation["hops"]> = [];
    for (const step of steps.filter(({ url }) => url.hostname !== name)) {
      const certificate = await certificateOf(step);
      if (certificate) hops.push({ host: step.url.hostname, certificate });
    }
    const last = steps.at(-1)?.url.hostname ?? name;
    const reason = outcome.answered ? null : outcome.reason;
    const silent = reason !== null && WITHOUT_REPLY.includes(reason);
    const undialled = reason === "local" || (reason !== null && !own.address);
    return {
      outcome,
      hop: last === name ? null : last,
      address: own.address ?? null,
      certificate: await certificateOf(own),
      hops: outcome.answered ? hops : undefined,
      monitor: silent || undialled ? await witnesses.ask() : "ok",
    };
  }

  return { probe, witnesses };
}

/** Follows redirects from the one step given, adding a step for each, within one deadline. */
async function visit(network: Network, steps: Step[]): Promise<SiteOutcome> {
  const signal = AbortSignal.timeout(network.timeouts.exchange);
  const startedAt = performance.now();
  let jar: CookieJar | undefined;

  for (const step of steps) {
    const { statusCode, values } = await request(
      network,
      step,
      jar?.getCookieStringSync(step.url.href),
      signal,
    );
    const [location] = values("location");
    if (!REDIRECT_STATUSES.has(statusCode) || !location) {
      const latencyMs = Math.round(performance.now() - startedAt);
      return {
        answered: true,
        statusCode,
        latencyMs,
        challenged: values("cf-mitigated").includes("challenge"),
      };
    }
    for (const cookie of values("set-cookie")) {
      jar ??= new CookieJar();
      jar.setCookieSync(cookie, step.url.href, { ignoreError: true });
    }
    if (steps.length <= MAX_REDIRECTS) steps.push({ url: new URL(location, step.url) });
  }
  throw new DialError("too-many-redirects");
}

async function request(
  { dialer, secureContext }: Network,
  step: Step,
  cookie: string | undefined,
  signal: AbortSignal,
): Promise<Head> {
  const { url } = step;
  const { host, port } = endpointOf(url);
  const onDial = (address: string) => {
    step.address ??= address;
  };

  return dialer.tcp({ host, port, signal, onDial }, async (plain) => {
    let socket: net.Socket = plain;
    if (url.protocol === "https:") {
      // Never a resumed session: it would report the earlier certificate's trust.
      const secure = tls.connect({
        socket: plain,
        secureContext,
        servername: net.isIP(host) ? undefined : host,
        rejectUnauthorized: false,
        checkServerIdentity: () => undefined,
      });
      socket = secure.on("error", () => plain.destroy());
      await once(secure, "secureConnect");
      step.handshake = readHandshake(secure);
    }
    const headers = [
      `Host: ${url.host}`,
      `User-Agent: ${USER_AGENT}`,
      "Accept: */*",
      "Connection: close",
    ];
    if (cookie) headers.push(`Cookie: ${cookie}`);
    socket.write(
      `GET ${url.pathname}${url.search} HTTP/1.1\r\n${headers.join("\r\n")}\r\n\r\n`,
      "latin1",
    );
    return readHead(socket);
  });
}
