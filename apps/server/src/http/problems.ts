import { STATUS_CODES } from "node:http";
import { type Problem, type ProblemCode, STATUS_BY_PROBLEM } from "@monitor/core/api/problem";
import type { Translate } from "@monitor/messages/translator";
import * as v from "valibot";
import { isUnavailable } from "../db/errors.ts";
import { Refusal } from "./refusal.ts";

const MAX_LISTED_ERRORS = 10;

export function problemFor(error: unknown, t: Translate): Problem {
  if (error instanceof Refusal) {
    const { field, values } = error.options;
    const message = t(error.messageKey, { ...values });
    return problem(error.code, message, field ? [{ field, message }] : undefined);
  }
  if (v.isValiError(error)) {
    const errors = error.issues.slice(0, MAX_LISTED_ERRORS).map(fieldErrorOf);
    const detail = errors.map(({ field, message }) => `${field}: ${message}`).join("; ");
    return problem("invalid", detail, errors);
  }
  const code = isUnavailable(error) ? "unavailable" : "internal";
  return problem(code, t(`problems.${code}`));
}

function problem(code: ProblemCode, detail: string, errors?: Problem["errors"]): Problem {
  const status = STATUS_BY_PROBLEM[code];
  return { type: "about:blank", title: `${STATUS_CODES[status]}`, status, code, detail, errors };
}

function fieldErrorOf(issue: v.BaseIssue<unknown>) {
  const field = v.getDotPath(issue) ?? "body";
  if (issue.expected === "never") return { field, message: "is not a known field" };
  if (issue.received === "undefined") return { field, message: "is required" };
  return { field, message: issue.message.slice(0, 200) };
}
