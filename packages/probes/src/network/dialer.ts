import type dgram from "node:dgram";
import { once } from "node:events";
import net from "node:net";
import { codeOf, DialError, failureOf } from "./dial-error.ts";
import { type Cidr, mayDial } from "./guard.ts";
import type { Resolver } from "./resolver.ts";
import type { Transport } from "./transport.ts";

export interface Target {
  /** A name or a literal address. */
  host: string;
  port: number;
  signal: AbortSignal;
  /** Told each address that passed the guard, as it is tried. */
  onDial?(address: string): void;
}

/** The only way out. It connects to the very address that it checked, and closes what it opens. */
export interface Dialer {
  /** The addresses that may be dialled, IPv4 first. Rejects if there is none. */
  addresses(host: string): Promise<string[]>;
  /** Runs `exchange` on one address after another, until one succeeds. */
  tcp<T>(target: Target, exchange: (socket: net.Socket, address: string) => Promise<T>): Promise<T>;
  udp<T>(target: Target, exchange: (socket: dgram.Socket) => Promise<T>): Promise<T>;
}

export interface DialerOptions {
  resolver: Resolver;
  transport: Transport;
  allowNetworks: readonly Cidr[];
  /** How long one address may keep silent before the next is tried beside it. */
  staggerMs: number;
}

export function createDialer({
  resolver,
  transport,
  allowNetworks,
  staggerMs,
}: DialerOptions): Dialer {
  async function resolve(host: string): Promise<string[]> {
    if (net.isIP(host)) return [host];
    const lookups = await Promise.allSettled([resolver.a(host), resolver.aaaa(host)]);
    const found = lookups.flatMap((it) => (it.status === "fulfilled" ? it.value.records : []));
    if (found.length > 0) return found;
    throw lookups.find((it) => it.status === "rejected")?.reason ?? new DialError("no-address");
  }

  async function addresses(host: string): Promise<string[]> {
    const allowed = (await resolve(host)).filter((address) => mayDial(address, allowNetworks));
    if (allowed.length === 0) throw new DialError("not-public");
    return allowed;
  }

  function race<T>(
    { host, signal, onDial }: Target,
    attempt: (address: string, onEnd: (close: () => void) => void) => Promise<T>,
  ): Promise<T> {
    const { promise, resolve, reject } = Promise.withResolvers<T>();
    const closers: (() => void)[] = [];
    const errors: unknown[] = [];
    let ended = false;
    let stagger: NodeJS.Timeout | undefined;
    const timeOut = () => reject(new DialError("timeout"));

    function start(candidates: string[]) {
      let started = 0;
      const next = () => {
        clearTimeout(stagger);
        const address = candidates[started];
        if (ended || address === undefined) return;
        if (++started < candidates.length) stagger = setTimeout(next, staggerMs);
        onDial?.(address);
        attempt(address, (close) => closers.push(close)).then(resolve, (error) => {
          // No route to IPv6 is this machine's lack, and says nothing about the target.
          const noIpv6 = net.isIPv6(address) && codeOf(error) === "ENETUNREACH";
          errors.push(noIpv6 ? new DialError("local", { cause: error }) : error);
          if (errors.length < candidates.length) next();
          else reject(errors.find((it) => failureOf(it) !== "local") ?? errors[0]);
        });
      };
      next();
    }

    if (signal.aborted) timeOut();
    else addresses(host).then(start, reject);
    signal.addEventListener("abort", timeOut);
    return promise.finally(() => {
      ended = true;
      clearTimeout(stagger);
      signal.removeEventListener("abort", timeOut);
      for (const close of closers) close();
    });
  }

  return {
    addresses,
    tcp: (target, exchange) =>
      race(target, async (address, onEnd) => {
        const socket = transport.tcp(address, target.port);
        onEnd(() => socket.destroy());
        await once(socket, "connect");
        return Promise.race([exchange(socket, address), failureOn(socket)]);
      }),
    udp: (target, exchange) =>
      race(target, async (address, onEnd) => {
        const socket = transport.udp(address, target.port);
        onEnd(() => socket.close());
        await once(socket, "connect");
        return Promise.race([exchange(socket), failureOn(socket)]);
      }),
  };
}

const failureOn = (socket: NodeJS.EventEmitter) =>
  new Promise<never>((_, reject) => socket.on("error", reject));
