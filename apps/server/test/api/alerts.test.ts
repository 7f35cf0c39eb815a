import { DAY, HOUR, MINUTE, SECOND } from "@monitor/core/time";
import { useMonitor } from "../monitor.ts";

const m = useMonitor();
const NAME = "example-shop.com";
const QUIET = { alerts: [], pushes: [] };
const onePush = (...alerts) => ({ alerts, pushes: [expect.any(String)] });

let shop;
beforeEach(async () => {
  shop = await m.bed.addDomain(NAME);
});

test("a new domain is unknown, then has its apex host and its data, in silence", async () => {
  const { id, status } = await m.watch(NAME);
  expect(status).toBe("unknown");
  expect(await m.get(`/domains/${id}`)).toMatchObject({
    status: "ok",
    daysToExpiry: 400,
    registration: { source: "rdap", registrar: "Example Registrar", transferLocked: true },
    dns: { servers: [{ error: null }, { error: null }], divergent: [] },
    email: { spfVerdict: "ok", dmarcVerdict: "ok" },
    hosts: [{ name: NAME, state: "up", certificate: { trusted: true } }],
    missingHosts: ["www"],
  });
  expect(await m.news()).toEqual(QUIET);
});

describe("registration", () => {
  test("a reminder fires once, also while lookups fail, and a renewal resolves it", async () => {
    await m.api("PATCH", "/me", { reminderDays: [14, 7] });
    shop.registration.expiresAt = m.bed.clock.now() + 13 * DAY;
    const { id } = await m.watch(NAME);
    expect(await m.news()).toEqual(onePush("warning domain.expiring"));
    await m.api("POST", `/domains/${id}/check`);
    expect(await m.news()).toEqual(QUIET);

    shop.registration.httpStatus = 500;
    await m.pass(6 * DAY);
    expect(await m.news()).toEqual(onePush("warning domain.expiring"));

    Object.assign(shop.registration, { httpStatus: 200, expiresAt: m.bed.clock.now() + 372 * DAY });
    await m.pass(HOUR);
    expect(await m.news()).toEqual({ alerts: ["info domain.renewed"], pushes: [] });
    expect(await m.get("/alerts/unread")).toEqual({ count: 0 });
  });

  test("redemption is critical", async () => {
    await m.watch(NAME);
    shop.registration.statuses.push("redemption period");
    await m.pass(6 * HOUR);
    expect(await m.news()).toEqual(onePush("critical domain.status"));
  });

  test("a change colours the badge until it is acknowledged", async () => {
    const { id } = await m.watch(NAME);
    Object.assign(shop.registration, { statuses: ["active"], dnssec: false });
    await m.pass(6 * HOUR);
    expect(await m.news()).toEqual(
      onePush("warning domain.dnssec-disabled", "warning domain.lock-removed"),
    );
    expect((await m.get(`/domains/${id}`)).status).toBe("warning");
    await m.api("POST", "/alerts/acknowledge");
    expect((await m.get(`/domains/${id}`)).status).toBe("ok");
  });

  test("a move to another registrar and fewer nameservers is one notification", async () => {
    await m.watch(NAME);
    shop.registration.registrar = "Another Registrar";
    const dropped = shop.registration.nameservers.pop();
    m.bed.records.splice(
      m.bed.records.findIndex(({ data }) => data === dropped),
      1,
    );
    await m.pass(6 * HOUR);
    await m.pass(3 * MINUTE);
    await m.pass(MINUTE);
    expect(await m.news()).toEqual(
      onePush("warning domain.nameservers-changed", "warning domain.registrar-changed"),
    );
  });

  test("a domain is expired from the first moment past its date", async () => {
    shop.registration.expiresAt = m.bed.clock.now() - SECOND;
    await m.watch(NAME);
    expect(await m.news()).toEqual(onePush("critical domain.expired"));
  });

  test("an unregistered domain is one alert", async () => {
    await m.watch("nobody-has-this.com");
    expect(await m.news()).toEqual(onePush("critical domain.unregistered"));
  });

  test("a registry that says 429 is paused, and raises nothing", async () => {
    shop.registration.httpStatus = 429;
    const { id } = await m.watch(NAME);
    shop.registration.httpStatus = 200;
    await m.api("POST", `/domains/${id}/check`);
    expect(await m.news()).toEqual(QUIET);
    expect((await m.get(`/domains/${id}`)).registration.error).toBe("rate-limited");
    await m.pass(MINUTE);
    expect((await m.get(`/domains/${id}`)).registration.error).toBeNull();
  });
});

describe("uptime", () => {
  test("two failures are an outage, and the recovery states its duration", async () => {
    const [host] = (await m.watch(NAME)).hosts;
    shop.site.status = 503;
    await m.pass(5 * MINUTE);
    await m.pass(10 * SECOND);
    expect(await m.news()).toEqual({
      alerts: ["critical host.down"],
      pushes: [`${NAME} is down: it answers with HTTP 503.`],
    });
    await m.pass(6 * MINUTE - 13 * SECOND);
    shop.site.status = 200;
    await m.pass(6 * MINUTE);
    expect(await m.news()).toEqual({
      alerts: ["info host.recovered"],
      pushes: [`${NAME} is back up after 12 minutes.`],
    });
    expect((await m.get(`/hosts/${host.id}/incidents`)).items).toMatchObject([
      { downSeconds: 720 },
    ]);
    expect((await m.get(`/hosts/${host.id}/uptime?days=7`)).percent).toBe(29.41);
  });

  test("a single failure is nothing", async () => {
    await m.watch(NAME);
    shop.site.status = 503;
    await m.pass(5 * MINUTE);
    shop.site.status = 200;
    await m.pass(10 * SECOND);
    expect(await m.news()).toEqual(QUIET);
  });

  test("30 hosts that fail together make one notification", async () => {
    const { id } = await m.watch(NAME);
    const sites = [shop.site];
    for (let n = 1; n < 30; n++) {
      sites.push(await m.bed.addSite(`h${n}.${NAME}`));
      await m.api("POST", `/domains/${id}/hosts`, { label: `h${n}` });
    }
    await m.pass(0);
    for (const site of sites) site.status = 502;
    await m.pass(5 * MINUTE);
    await m.pass(10 * SECOND);
    expect(await m.news()).toEqual(onePush(...sites.map(() => "critical host.down")));
  });

  test("the monitor's own outage is nobody's downtime", async () => {
    const [host] = (await m.watch(NAME)).hosts;
    m.bed.uplink.cut = true;
    await m.pass(5 * MINUTE);
    await m.pass(MINUTE);
    expect(await m.news()).toEqual(onePush("warning monitor.offline"));
    m.bed.uplink.cut = false;
    await m.pass(MINUTE);
    expect(await m.news()).toEqual(QUIET);
    expect((await m.get("/monitor")).network).toBe("ok");
    expect((await m.get(`/hosts/${host.id}/incidents`)).items).toEqual([]);
  });

  test("checks go on after the clock has jumped back", async () => {
    await m.watch(NAME);
    shop.site.status = 503;
    await m.pass(-DAY);
    await m.pass(10 * SECOND);
    expect(await m.news()).toEqual(onePush("critical host.down"));
  });

  test("pausing a host ends its incident without a recovery", async () => {
    shop.site.status = 503;
    const [host] = (await m.watch(NAME)).hosts;
    await m.pass(10 * SECOND);
    expect(await m.news()).toEqual(onePush("critical host.down"));
    expect((await m.api("PATCH", `/hosts/${host.id}`, { paused: true })).body.status).toBe(
      "paused",
    );
    shop.site.status = 200;
    await m.api("PATCH", `/hosts/${host.id}`, { paused: false });
    expect(await m.news()).toEqual(QUIET);
    expect((await m.get(`/hosts/${host.id}/incidents`)).items).toMatchObject([
      { endedAt: expect.any(String) },
    ]);
  });
});

test("a certificate with two days left is critical, and its renewal only informs", async () => {
  shop.site.certificate = await m.bed.certify(NAME, { notAfter: m.bed.clock.now() + 2 * DAY });
  await m.watch(NAME);
  expect(await m.news()).toEqual(onePush("critical cert.expiring"));
  shop.site.certificate = await m.bed.certify(NAME);
  await m.pass(5 * MINUTE);
  expect(await m.news()).toEqual({ alerts: ["info cert.renewed"], pushes: [] });
});

test("SPF that ends in +all is permissive", async () => {
  m.bed.setRecords(NAME, "TXT", ["v=spf1 +all"]);
  const { id } = await m.watch(NAME);
  expect(await m.news()).toEqual(onePush("warning spf.permissive"));
  expect(await m.get(`/domains/${id}`)).toMatchObject({
    status: "warning",
    email: { spfVerdict: "permissive" },
  });
});

describe("DNS", () => {
  test("dead nameservers are one alert, and their repair is no outage", async () => {
    const { id } = await m.watch(NAME);
    for (const server of shop.servers) server.failure = "SERVFAIL";
    await m.pass(5 * MINUTE);
    await m.pass(10 * SECOND);
    expect(await m.news()).toEqual(onePush("critical dns.all-servers-failing"));
    for (const server of shop.servers) server.failure = undefined;
    await m.pass(3 * MINUTE);
    expect(await m.news()).toEqual(onePush("info host.recovered"));
    expect((await m.get(`/domains/${id}`)).status).toBe("ok");
  });

  test("a change alerts once, after a second look", async () => {
    await m.watch(NAME);
    m.bed.records.push({
      name: NAME,
      type: "MX",
      data: { preference: 10, exchange: "Mail.Example" },
    });
    await m.pass(6 * HOUR);
    expect(await m.news()).toEqual(QUIET);
    await m.pass(3 * MINUTE);
    expect((await m.news()).pushes).toEqual([
      `The MX records of ${NAME} changed from none to 10 mail.example.`,
    ]);
    await m.pass(6 * HOUR);
    expect(await m.news()).toEqual(QUIET);
  });
});
