import ipaddr from "ipaddr.js";

export type Cidr = ReturnType<typeof ipaddr.parseCIDR>;

const GLOBAL_UNICAST = ipaddr.parseCIDR("2000::/3");

const isWithin = (address: ipaddr.IPv4 | ipaddr.IPv6, cidr: Cidr): boolean =>
  address.kind() === cidr[0].kind() && address.match(cidr);

export function isPublic(literal: string): boolean {
  const address = ipaddr.parse(literal);
  // ipaddr.js calls unassigned IPv6 space unicast too, `::7f00:1` included.
  return (
    address.range() === "unicast" &&
    (address.kind() === "ipv4" || isWithin(address, GLOBAL_UNICAST))
  );
}

export function mayDial(literal: string, allowed: readonly Cidr[]): boolean {
  return isPublic(literal) || allowed.some((cidr) => isWithin(ipaddr.parse(literal), cidr));
}
