import { DAY } from "@monitor/core/time";
import { startTestbed } from "@monitor/testbed/testbed";
import { readSettings } from "../settings.ts";
import { runCheck } from "./command.ts";

const NAME = "example.com";
let bed, shop;
beforeEach(async () => {
  bed = await startTestbed();
  shop = await bed.addDomain(NAME);
});
afterEach(() => bed.close());

const run = (request) =>
  runCheck(
    { names: [NAME], ...request },
    readSettings({ MONITOR_CANARIES: bed.canary }),
    bed.network,
  );
const report = async () => JSON.parse((await run({ json: true })).output)[0];
const codes = async () => (await report()).findings.map(({ code }) => code);
const redirect = (location) => (_, response) => response.writeHead(302, { location }).end();

test("a healthy domain exits 0; a site that is down exits 2, with its fix first", async () => {
  expect((await run()).exitCode).toBe(0);
  shop.site.status = 500;
  const { output, exitCode } = await run();
  expect(exitCode).toBe(2);
  expect(output).toMatch(
    /is down: it answers with HTTP 500\.\s+Check the server[\s\S]*Registration/,
  );
});

test.each([
  ["expired", () => ({ notAfter: Date.now() - DAY }), ["cert.expired"]],
  ["early", () => ({ notBefore: Date.now() + DAY }), ["cert.not-yet-valid"]],
  ["self-signed", () => ({ issuer: undefined }), ["cert.untrusted"]],
  ["for another name", () => ({ names: ["other.example"] }), ["cert.name-mismatch"]],
  [
    "fresh and short-lived",
    () => ({ notBefore: Date.now() - 1000 * 60, notAfter: Date.now() + 6.6 * DAY }),
    [],
  ],
])("a certificate that is %s leaves the host up", async (_, options, expected) => {
  shop.site.certificate = await bed.certify(NAME, options());
  expect(await report()).toMatchObject({
    hosts: [{ state: "up" }],
    findings: expected.map((code) => ({ code })),
  });
});

test.each([
  ["v=spf1 all", "permissive"],
  ["v=spf1 mx", "permissive"],
  ["v=spf1 ip4:0.0.0.0/0 -all", "permissive"],
  ["v=spf1 include:open.example -all", "permissive"],
  ["v=spf1 redirect=open.example", "permissive"],
  ["v=SpF1 ~all", "ok"],
  ["v=spf1 -all +all", "ok"],
  [`v=spf1 ${"include:neutral.example ".repeat(10)}-all`, "ok"],
  ["v=spf10 -all", "missing"],
  ["v=spf1 -all moo", "invalid"],
  ["v=spf1 redirect=open.example redirect=open.example", "invalid"],
  ["v=spf1 include:example.com -all", "invalid"],
  ["v=spf1 include:none.example -all", "invalid"],
  [`v=spf1 ${"a ".repeat(11)}-all`, "invalid"],
  ["v=spf1 a:x.example a:y.example a:z.example -all", "invalid"],
])("SPF %s is %s", async (record, verdict) => {
  bed.setRecords("open.example", "TXT", ["v=spf1 +all"]);
  bed.setRecords("neutral.example", "TXT", ["v=spf1 ?all"]);
  bed.setRecords(NAME, "TXT", [record]);
  expect((await report()).email.spfVerdict).toBe(verdict);
});

test("a redirect to a failing site is down, and one to a refused address is not followed", async () => {
  (await bed.addSite("other.example")).status = 503;
  shop.site.handle = redirect("https://other.example/");
  expect(await codes()).toEqual(["host.down"]);
  shop.site.handle = redirect("https://127.0.0.1/");
  expect(await codes()).toEqual(["host.not-public"]);
});

test("what a browser opens is up", async () => {
  shop.site.handle = ({ socket }) =>
    socket.write(
      `HTTP/1.1 103 Early\r\n\r\nHTTP/1.1 404 No\nSet-Cookie: a=\x01${"b".repeat(200_000)}\n\n`,
    );
  expect((await report()).hosts).toMatchObject([{ state: "up", lastStatusCode: 404 }]);
});

test("a mail-only domain is fine", async () => {
  bed.setRecords(NAME, "A", []);
  expect(await report()).toMatchObject({ status: "ok", findings: [{ code: "host.no-website" }] });
});

test("a refusing nameserver is unreachable, and one with other records diverges", async () => {
  shop.servers[0].failure = "REFUSED";
  expect(await codes()).toEqual(["dns.server-unreachable"]);
  const exchanges = Array.from({ length: 50 }, (_, preference) => ({
    name: NAME,
    type: "MX",
    data: { preference, exchange: "mail.example" },
  }));
  Object.assign(shop.servers[0], { failure: undefined, records: [...bed.records, ...exchanges] });
  expect(await codes()).toEqual(["dns.divergence"]);
});
