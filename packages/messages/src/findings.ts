import type { Code, Params } from "@monitor/core/findings";
import type { Translate } from "./translator.ts";

export interface Subject {
  domain: string | null;
  host: string | null;
}

export interface Words {
  /** A few words for a row in a list, which already shows the name. */
  title: string;
  /** What happened to which name, with the old and new values. */
  message: string;
  /** What to do next. */
  fix: string;
}

export function wordFinding(
  t: Translate,
  { code, params, domain, host }: { code: Code; params: Params } & Subject,
): Words {
  const options = {
    context: params.context as string | undefined,
    count: params.count as number | undefined,
    // Under `replace`, no parameter can be taken for one of i18next's options.
    replace: { ...params, domain, host },
  };
  const word = (part: keyof Words) => t(`findings.${code}.${part}`, options);
  return { title: word("title"), message: word("message"), fix: word("fix") };
}
