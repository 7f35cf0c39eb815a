import fs from "node:fs";
import path from "node:path";
import { parseRdap } from "./rdap.ts";

const corpus = path.join(import.meta.dirname, "../../../../../shared/corpus/rdap");
const read = (file) => JSON.parse(fs.readFileSync(path.join(corpus, file), "utf8"));

test("absent and malformed members are unknown", () => {
  const answer = {
    ldhName: "a.example",
    status: 7,
    events: [null, { eventAction: "expiration", eventDate: "03.10.2027" }],
  };
  expect(parseRdap(answer).record).toMatchObject({
    expiresAt: null,
    transferLocked: null,
    dnssec: null,
  });
});

const testWithCorpus = fs.existsSync(corpus) ? test : test.skip;

testWithCorpus("real registries' answers are read right", () => {
  for (const [file, expected] of Object.entries(read("expected.json"))) {
    const { domain, expiresAt, registrar, transferLocked, dnssec, nameservers } = expected;
    const record = domain
      ? { expiresAt, registrar, transferLocked, dnssec, nameservers: nameservers.toSorted() }
      : undefined;
    expect({ file, record: parseRdap(read(file))?.record }).toMatchObject({ file, record });
  }
});
