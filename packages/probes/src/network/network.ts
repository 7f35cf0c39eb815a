import tls from "node:tls";
import { type Clock, SECOND, systemClock } from "@monitor/core/time";
import { createDialer, type Dialer } from "./dialer.ts";
import type { Cidr } from "./guard.ts";
import { createResolver, type Resolver } from "./resolver.ts";
import { systemTransport, type Transport } from "./transport.ts";

/** In real milliseconds, whatever the clock says. */
export interface Timeouts {
  /** A whole exchange: DNS, connecting, TLS, redirects and the answer. */
  exchange: number;
  /** One try of one DNS query. */
  query: number;
}

export interface NetworkOptions {
  clock?: Clock;
  transport?: Transport;
  dnsServers?: readonly string[] | undefined;
  allowNetworks?: readonly Cidr[];
  /** Trusted roots in PEM, in place of Node's own. */
  roots?: readonly string[];
  timeouts?: Timeouts;
}

/** All that a probe may touch. */
export interface Network {
  clock: Clock;
  resolver: Resolver;
  dialer: Dialer;
  roots: readonly string[];
  /** Shared, since making one costs more than a handshake. */
  secureContext: tls.SecureContext;
  timeouts: Timeouts;
}

export function createNetwork({
  clock = systemClock,
  transport = systemTransport,
  dnsServers,
  allowNetworks = [],
  roots = tls.getCACertificates(),
  timeouts = { exchange: 15 * SECOND, query: 2 * SECOND },
}: NetworkOptions = {}): Network {
  const resolver = createResolver(dnsServers, timeouts.query);
  return {
    clock,
    resolver,
    dialer: createDialer({ resolver, transport, allowNetworks, staggerMs: timeouts.query }),
    roots,
    secureContext: tls.createSecureContext({
      ca: [...roots],
      ecdhCurve: "X25519:P-256:P-384:P-521",
    }),
    timeouts,
  };
}
