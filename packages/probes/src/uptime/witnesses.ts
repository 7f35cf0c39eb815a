import type { SiteObservation } from "@monitor/core/uptime/observation";
import { failureOf } from "../network/dial-error.ts";
import { endpointOf } from "../network/download.ts";
import type { Network } from "../network/network.ts";

/** Tells a silent host from a monitor that is cut off, by asking the canaries. */
export function createWitnesses({ dialer, resolver, timeouts }: Network, canaries: string[]) {
  let everAnswered = false;
  let introduced = false;
  let enquiry: Promise<SiteObservation["monitor"]> | undefined;

  async function enquire(): Promise<SiteObservation["monitor"]> {
    const signal = AbortSignal.timeout(2 * timeouts.query);
    const calls = canaries.map((link) =>
      dialer.tcp({ ...endpointOf(new URL(link)), signal }, async () => true),
    );
    const [answered, resolving] = await Promise.all([
      Promise.any(calls).catch(() => false),
      resolver.ns(".").then(
        () => true,
        (error) => failureOf(error) !== "dns-timeout",
      ),
    ]);
    everAnswered ||= answered;
    if (!resolving) return "no-resolver";
    return answered ? "ok" : everAnswered ? "offline" : null;
  }

  /** Null if no canary has ever answered. Failures at the same moment share one enquiry. */
  function ask() {
    enquiry ??= enquire().finally(() => {
      enquiry = undefined;
    });
    return enquiry;
  }

  return {
    ask,
    /** Learns, along with the first check, whether the canaries answer at all. */
    introduce() {
      if (!introduced) void ask();
      introduced = true;
    },
    snapshot: () => ({ everAnswered }),
    restore(snapshot: { everAnswered: boolean }) {
      everAnswered ||= snapshot.everAnswered;
    },
  };
}
