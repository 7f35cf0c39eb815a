import type { Severity } from "./findings.ts";

/** Worst first. */
export const BADGES = ["critical", "warning", "unknown", "paused", "ok"] as const;
export type Badge = (typeof BADGES)[number];

export function badgeOf(findings: readonly { severity: Severity }[], known: boolean): Badge {
  if (findings.some(({ severity }) => severity === "critical")) return "critical";
  if (findings.some(({ severity }) => severity === "warning")) return "warning";
  return known ? "ok" : "unknown";
}

export const badgeRank = (badge: Badge): number => BADGES.indexOf(badge);
