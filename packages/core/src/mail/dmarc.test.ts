import { assessDmarc } from "./dmarc.ts";

test.each([
  [["something else"], "missing"],
  [["v=DMARC1; p=reject", "v=DMARC1; p=none"], "invalid"],
  [["v=DMARC1; p=maybe"], "invalid"],
  [["v=DMARC1; p=none"], "permissive"],
  [["v=DMARC1; p=reject; sp=none"], "permissive"],
  [["v=DMARC1; rua=mailto:a@example.com"], "permissive"],
  [["v=DMARC1; p=quarantine; t=y"], "permissive"],
  [["v=DMARC1; p=quarantine; pct=50"], "permissive"],
  [["v = DMARC1 ; p = Reject; x=1"], "ok"],
  [["v=DMARC1; p=reject; t=y"], "ok"],
])("%j is %s", (records, verdict) => {
  expect(assessDmarc(records).verdict).toBe(verdict);
});
