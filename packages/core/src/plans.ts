import { HOUR, MINUTE } from "./time.ts";

export const PLAN_NAMES = ["free", "personal", "pro", "business", "unlimited"] as const;
export type Plan = (typeof PLAN_NAMES)[number];

export interface PlanLimits {
  domains: number;
  hostsPerDomain: number;
  /** Null where the operator sets it. */
  uptimeIntervalMs: number | null;
}

export const PLANS: Record<Plan, PlanLimits> = {
  free: { domains: 1, hostsPerDomain: 2, uptimeIntervalMs: 30 * MINUTE },
  personal: { domains: 5, hostsPerDomain: 5, uptimeIntervalMs: 15 * MINUTE },
  pro: { domains: 25, hostsPerDomain: 15, uptimeIntervalMs: 10 * MINUTE },
  business: { domains: 100, hostsPerDomain: 30, uptimeIntervalMs: 5 * MINUTE },
  unlimited: { domains: Infinity, hostsPerDomain: Infinity, uptimeIntervalMs: null },
};

/** How often registration, DNS and mail are checked, on every plan. */
export const DOMAIN_CHECK_INTERVAL_MS = 6 * HOUR;

export const DEFAULT_REMINDER_DAYS = [30, 14, 7, 1];
