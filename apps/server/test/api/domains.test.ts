import { DomainDetail } from "@monitor/core/api/domains";
import { MINUTE } from "@monitor/core/time";
import { sql } from "kysely";
import * as v from "valibot";
import { createLink } from "../../src/accounts/links.ts";
import { applyPlanLimits } from "../../src/billing/limits.ts";
import { transact } from "../../src/db/database.ts";
import { useMonitor } from "../monitor.ts";

const m = useMonitor();
const add = async (name, rest) => (await m.api("POST", "/domains", { name, ...rest })).body;
const listed = async (query = "") =>
  (await m.get(`/domains${query}`)).items.map(({ name }) => name);

test("a pasted link becomes a domain and a host, in the documented shape", async () => {
  await m.bed.addDomain("example.com");
  const { id } = await m.watch("https://WWW.Example.com/shop?x=1");
  const domain = await m.get(`/domains/${id}`);
  expect(v.parse(DomainDetail, domain)).toEqual(domain);
  expect(domain.hosts.map(({ name }) => name)).toEqual(["example.com", "www.example.com"]);
  expect((await m.get("/openapi.json")).paths["/domains/{id}"]).toHaveProperty("patch.requestBody");
});

test.each([
  [{ name: "co.uk" }, "name"],
  [{}, "name"],
  [{ name: "a.com", tags: ["x".repeat(25)] }, "tags.0"],
  [{ name: "a.com", notes: "\0" }, "notes"],
  [{ name: "a.com", colour: "red" }, "colour"],
  [{ name: "a.com", groupId: "00000000-0000-4000-8000-000000000000" }, "groupId"],
])("%j is refused by its field, and nothing is written", async (body, field) => {
  expect((await m.api("POST", "/domains", body)).body.errors).toEqual([
    { field, message: expect.any(String) },
  ]);
  expect(await listed()).toEqual([]);
});

test("the plan's limit holds under concurrent requests", async () => {
  const free = await m.signUp("free@example.com", "free");
  const answers = await Promise.all(
    ["a", "b", "c"].map((it) => free("POST", "/domains", { name: `${it}.com` })),
  );
  expect(answers.map(({ body }) => body.code ?? "added").sort()).toEqual([
    "added",
    "plan-limit",
    "plan-limit",
  ]);
});

test("a downgrade pauses the newest, and deleting the oldest resumes it", async () => {
  const [oldest] = [await add("a.com"), await add("b.com")];
  const statuses = async () => (await m.get("/domains")).items.map(({ status }) => status);
  await m.db.updateTable("users").set({ plan: "free" }).execute();
  await transact(m.db, (trx) =>
    applyPlanLimits(trx, { ...m.api.user, plan: "free" }, m.bed.clock.now()),
  );
  expect(await statuses()).toEqual(["unknown", "paused"]);
  await m.api("DELETE", `/domains/${oldest.id}`);
  expect(await statuses()).toEqual(["unknown"]);
});

test("a stranger gets 404, a teammate 403 for an owner's action, and nobody 401", async () => {
  const { id, hosts } = await add("a.com");
  const other = await m.signUp("other@example.com", "free");
  expect((await other("GET", `/domains/${id}`)).status).toBe(404);
  expect((await other("GET", `/hosts/${hosts[0].id}/uptime`)).status).toBe(404);
  await m.db
    .insertInto("grants")
    .values({
      userId: other.user.id,
      domainId: id,
      role: "teammate",
      invited: false,
      createdAt: new Date(),
    })
    .execute();
  expect((await other("PATCH", `/domains/${id}`, { notes: "hello" })).status).toBe(200);
  expect((await other("DELETE", `/domains/${id}`)).status).toBe(403);
  expect((await m.clientOf("wrong")("GET", "/domains")).status).toBe(401);
});

test("a group moves with its domains, and leaves them when deleted", async () => {
  const first = (await m.api("POST", "/groups", { name: "First" })).body;
  const second = (await m.api("POST", "/groups", { name: "Second" })).body;
  await add("a.com", { groupId: first.id, tags: ["shop"] });
  await add("b.com", { groupId: second.id });
  const c = await add("c.com", { groupId: second.id });
  await m.api("PATCH", `/groups/${second.id}`, { position: 0 });
  await m.api("PATCH", `/domains/${c.id}`, { position: 0 });
  expect(await listed()).toEqual(["c.com", "b.com", "a.com"]);
  await m.api("DELETE", `/groups/${second.id}`);
  expect(await listed()).toEqual(["a.com", "c.com", "b.com"]);
  expect(await listed("?tag=shop")).toEqual(["a.com"]);
  expect((await m.get("/tags")).items).toEqual([{ name: "shop", domains: 1 }]);
});

test("an edit does not overwrite newer notes", async () => {
  const { id } = await add("a.com", { notes: "newer" });
  expect(
    (await m.api("PATCH", `/domains/${id}`, { notes: "mine", previousNotes: "" })).body.code,
  ).toBe("edit-conflict");
});

test("an expiry entered by hand drives the reminders", async () => {
  const { id } = await add("a.example");
  const manualExpiresAt = new Date(m.bed.clock.now() + 5 * 24 * 60 * MINUTE)
    .toISOString()
    .slice(0, 10);
  expect((await m.api("PATCH", `/domains/${id}`, { manualExpiresAt: "2027-02-30" })).status).toBe(
    400,
  );
  await m.api("PATCH", `/domains/${id}`, { manualExpiresAt });
  expect((await m.get("/alerts")).items).toMatchObject([{ type: "domain.expiring" }]);
});

test("a link signs in once, and only for 15 minutes", async () => {
  const link = async () =>
    (await createLink(m.db, m.api.user.id, "", m.bed.clock.now())).split("=")[1];
  const redeem = (token) => m.clientOf("none")("POST", "/sessions/link", { token });
  const [token, late] = [await link(), await link()];
  const session = m.clientOf((await redeem(token)).body.token);
  expect((await session("GET", "/me")).body.email).toBe("owner@example.com");
  expect((await redeem(token)).body.code).toBe("link-expired");
  m.bed.clock.advance(15 * MINUTE);
  expect((await redeem(late)).body.code).toBe("link-expired");
});

test("a database timeout is a 503, and nothing is half written", async () => {
  await sql`
    create function stall() returns trigger language plpgsql as 'begin raise query_canceled; end';
    create trigger stall before insert on hosts execute function stall()`.execute(m.db);
  const { status } = await m.api("POST", "/domains", { name: "a.com" });
  await sql`drop function stall cascade`.execute(m.db);
  expect(status).toBe(503);
  expect(m.takeLog()).toHaveLength(1);
  expect(await listed()).toEqual([]);
});
