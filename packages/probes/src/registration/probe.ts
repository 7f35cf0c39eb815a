import type {
  RegistrationObservation,
  RegistrationRecord,
} from "@monitor/core/registration/observation";
import { DAY, MINUTE, SECOND } from "@monitor/core/time";
import { failureOf } from "../network/dial-error.ts";
import { download } from "../network/download.ts";
import type { Network } from "../network/network.ts";
import { createDirectory } from "./directory.ts";
import { parseRdap } from "./rdap.ts";

const RDAP = { maxBytes: 1024 * 1024, accept: "application/rdap+json" };

type AskRegistrar = (record: RegistrationRecord) => boolean;

export function createRegistrationProbe(network: Network) {
  const serverOf = createDirectory(network);
  const parse = (body: Buffer) => parseRdap(JSON.parse(new TextDecoder().decode(body)));

  async function ask(name: string, askRegistrar?: AskRegistrar): Promise<RegistrationObservation> {
    const server = await serverOf(name);
    if (!server) return { kind: "failed", error: "no-rdap-server" };
    const { status, headers, body } = await download(network, `${server}domain/${name}`, RDAP);
    if (status === 429) {
      return {
        kind: "failed",
        error: "rate-limited",
        retryAfterMs: waitOf(headers["retry-after"], network.clock.now()),
      };
    }
    if (status === 404) {
      return (await network.resolver.ns(name)).absent
        ? { kind: "unregistered" }
        : { kind: "failed", error: "not-listed" };
    }
    const answer = status === 200 ? parse(body) : null;
    if (!answer) return { kind: "failed", error: "registry-error" };

    const { record, registrarLink } = answer;
    const atRegistrar =
      registrarLink && askRegistrar?.(record)
        ? await download(network, registrarLink, RDAP)
            .then((it) => parse(it.body))
            .catch(() => null)
        : null;
    return { kind: "found", record, registrarExpiresAt: atRegistrar?.registrarExpiresAt ?? null };
  }

  return {
    /** The key by which requests are paced. */
    registryOf: async (name: string) => URL.parse((await serverOf(name)) ?? "")?.host ?? name,
    lookUp: (name: string, askRegistrar?: AskRegistrar) =>
      ask(name, askRegistrar).catch(
        (error): RegistrationObservation => ({ kind: "failed", error: failureOf(error) }),
      ),
  };
}

/** Retry-After is a number of seconds or a date. */
function waitOf(header = "", now: number): number {
  const wait = Number(header) * SECOND || Date.parse(header) - now;
  return wait > 0 ? Math.min(wait, DAY) : MINUTE;
}
