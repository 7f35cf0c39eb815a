import * as v from "valibot";

export const STATUS_BY_PROBLEM = {
  invalid: 400,
  unauthenticated: 401,
  "link-expired": 401,
  "plan-limit": 402,
  forbidden: 403,
  "not-found": 404,
  duplicate: 409,
  "edit-conflict": 409,
  "too-large": 413,
  "rate-limited": 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ProblemCode = keyof typeof STATUS_BY_PROBLEM;

/** An RFC 9457 problem. */
export const Problem = v.object({
  type: v.string(),
  title: v.string(),
  status: v.number(),
  code: v.picklist(Object.keys(STATUS_BY_PROBLEM) as ProblemCode[]),
  detail: v.string(),
  errors: v.optional(v.array(v.object({ field: v.string(), message: v.string() }))),
});
export type Problem = v.InferOutput<typeof Problem>;
