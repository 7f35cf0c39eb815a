import type { Network } from "@monitor/probes/network/network";
import { createRegistrationProbe } from "@monitor/probes/registration/probe";
import { createSiteProbe } from "@monitor/probes/uptime/probe";

export function createProbes(network: Network, { canaries }: { canaries: string[] }) {
  return {
    network,
    site: createSiteProbe(network, { canaries }),
    registration: createRegistrationProbe(network),
  };
}

export type Probes = ReturnType<typeof createProbes>;
