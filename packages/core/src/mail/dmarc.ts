import type { Assessment } from "./judge.ts";

const POLICIES = ["none", "quarantine", "reject"];

/** RFC 9989, tolerant of RFC 7489. `texts` are all the TXT records at `_dmarc`. */
export function assessDmarc(texts: string[]): Assessment {
  const [record, second] = texts.filter((text) => /^v\s*=\s*DMARC1\s*(;|$)/.test(text));
  if (record === undefined) return { record: null, verdict: "missing", reason: null };
  if (second !== undefined) return { record, verdict: "invalid", reason: "several-records" };

  const tags = new Map(
    record
      .toLowerCase()
      .split(";")
      .map((tag) => {
        const [name = "", ...value] = tag.split("=");
        return [name.trim(), value.join("=").trim()];
      }),
  );
  const policy = tags.get("p") ?? "";
  const partial = tags.get("t") === "y" || Number(tags.get("pct") || 100) < 100;
  if (!POLICIES.includes(policy)) {
    return { record, verdict: tags.get("rua") ? "permissive" : "invalid", reason: "no-policy" };
  }
  if (policy === "none" || tags.get("sp") === "none")
    return { record, verdict: "permissive", reason: "policy-none" };
  const verdict = partial && policy === "quarantine" ? "permissive" : "ok";
  return { record, verdict, reason: partial ? "partly-enforced" : null };
}
