import net from "node:net";
import ipaddr from "ipaddr.js";
import { failureOf } from "./dial-error.ts";
import { createDialer } from "./dialer.ts";

/** Dials a name on a machine without IPv6, where IPv4 is refused after IPv6 has failed. */
function failureWith(a, aaaa) {
  const transport = {
    tcp(address) {
      const socket = new net.Socket();
      const [code, delay] = net.isIPv6(address) ? ["ENETUNREACH", 0] : ["ECONNREFUSED", 50];
      setTimeout(() => socket.destroy(Object.assign(new Error(code), { code })), delay);
      return socket;
    },
  };
  const resolver = { a: async () => ({ records: a }), aaaa: async () => ({ records: aaaa }) };
  const allowNetworks = ["192.0.2.0/24", "2001:db8::/32"].map((it) => ipaddr.parseCIDR(it));
  return createDialer({ resolver, transport, allowNetworks, staggerMs: 1 })
    .tcp(
      { host: "a.example", port: 443, signal: new AbortController().signal },
      async () => "connected",
    )
    .catch(failureOf);
}

test("the monitor's lack of IPv6 is not held against a host", async () => {
  expect(await failureWith([], ["2001:db8::1"])).toBe("local");
});

test("nor does it hide a failure on IPv4", async () => {
  expect(await failureWith(["192.0.2.1"], ["2001:db8::1"])).toBe("refused");
});
