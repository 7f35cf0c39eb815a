import ipaddr from "ipaddr.js";
import { mayDial } from "./guard.ts";

test.each([
  "127.0.0.1",
  "10.0.0.1",
  "100.64.0.1",
  "169.254.0.1",
  "0.0.0.0",
  "224.0.0.1",
  "::1",
  "::7f00:1",
  "::ffff:127.0.0.1",
  "64:ff9b::7f00:1",
  "fd00::1",
])("%s is refused", (address) => expect(mayDial(address, [])).toBe(false));

test("public addresses pass, and so does an allowed network", () => {
  const allowed = [ipaddr.parseCIDR("10.1.0.0/16")];
  const addresses = ["93.184.215.14", "2606:2800::1", "10.1.2.3", "10.2.0.1"];
  expect(addresses.map((address) => mayDial(address, allowed))).toEqual([true, true, true, false]);
});
