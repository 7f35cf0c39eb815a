import type { ProblemCode } from "@monitor/core/api/problem";

export interface RefusalOptions {
  /** The input that caused it. */
  field?: string;
  values?: Record<string, string | number>;
}

/** A request that cannot be done. It becomes a problem, worded by the catalog's `messageKey`. */
export class Refusal extends Error {
  readonly code: ProblemCode;
  readonly messageKey: string;
  readonly options: RefusalOptions;

  constructor(code: ProblemCode, messageKey = `problems.${code}`, options: RefusalOptions = {}) {
    super(messageKey);
    this.code = code;
    this.messageKey = messageKey;
    this.options = options;
  }
}

export const notFound = (): Refusal => new Refusal("not-found");
