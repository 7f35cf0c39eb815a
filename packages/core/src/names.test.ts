import { parseDomainName, parseHostLabel, toUnicodeName } from "./names.ts";

test.each([
  ["https://WWW.Example.com/shop?x=1", "example.com", "www", false],
  [" example.com. ", "example.com", "", false],
  ["Bücher.example", "xn--bcher-kva.example", "", false],
  ["api.eu.example.co.uk:8443", "example.co.uk", "api.eu", false],
  ["shop.myshopify.com", "shop.myshopify.com", "", true],
])("%s is %s", (typed, name, label, hostOnly) => {
  expect(parseDomainName(typed)).toEqual({ ok: true, name, label, hostOnly });
});

test.each([
  ["", "empty"],
  ["co.uk", "suffix"],
  ["localhost", "one-label"],
  ["127.1", "address"],
  ["0x7f.1", "address"],
  ["a b.com", "characters"],
  ["a..com", "characters"],
  [`${"a".repeat(64)}.com`, "too-long"],
])("%j is refused as %s", (typed, reason) => {
  expect(parseDomainName(typed)).toEqual({ ok: false, reason });
});

test.each([
  ["", "", 443],
  ["@", "", 443],
  ["API.eu", "api.eu", 443],
  ["https://www.example.com:8443/x", "www", 8443],
])("the host %j has the label %j", (typed, label, port) => {
  expect(parseHostLabel(typed, "example.com")).toEqual({ ok: true, label, port });
});

test("punycode has its Unicode form", () => {
  expect(toUnicodeName("xn--bcher-kva.example")).toBe("bücher.example");
});
