import * as v from "valibot";

export const API_PREFIX = "/api/v1";

/** One route, declared once for the server, its OpenAPI document and the app's client. */
export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** Each `:name` in it stands for an id. */
  path: string;
  summary: string;
  /** Needs no session. */
  public?: true;
  query?: v.GenericSchema;
  body?: v.GenericSchema;
  /** Without one, the answer is 204. */
  response?: v.GenericSchema;
  status?: 201 | 202;
}

export type PathParams<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Record<Name, string> & PathParams<Rest>
  : Path extends `${string}:${infer Name}`
    ? Record<Name, string>
    : unknown;

export type ResponseOf<E extends Endpoint> = E extends { response: v.GenericSchema }
  ? v.InferOutput<E["response"]>
  : undefined;

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

/** `next` is the `cursor` of the following page. */
export const pageOf = <Item extends v.GenericSchema>(item: Item) =>
  v.object({ items: v.array(item), next: v.nullable(v.string()) });

export const pageQuery = (defaultLimit: number, maxLimit: number) => ({
  cursor: v.optional(v.pipe(v.string(), v.regex(/^\d{1,15}$/, "must be the `next` of a page"))),
  limit: v.optional(
    v.pipe(
      v.string(),
      v.regex(/^\d+$/, "must be a whole number"),
      v.transform(Number),
      v.minValue(1),
      v.maxValue(maxLimit),
    ),
    String(defaultLimit),
  ),
});
