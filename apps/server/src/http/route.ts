import type { Endpoint, PathParams, ResponseOf } from "@monitor/core/api/endpoint";
import type { Translate } from "@monitor/messages/translator";
import type * as v from "valibot";
import type { Caller } from "../accounts/sessions.ts";
import type { Services } from "../services.ts";

export interface ApiServices extends Services {
  /** Tells this process's worker that something has come due. */
  wakeWorker(): void;
}

export interface Anonymous extends ApiServices {
  now: number;
  /** Words things in the caller's language. */
  t: Translate;
}

export type SignedIn = Anonymous & Caller;

type Parsed<Schema> = Schema extends v.GenericSchema ? v.InferOutput<Schema> : undefined;

export interface Input<E extends Endpoint> {
  params: PathParams<E["path"]>;
  query: Parsed<E["query"]>;
  body: Parsed<E["body"]>;
}

type Handler<E extends Endpoint> = (
  context: E extends { public: true } ? Anonymous : SignedIn,
  input: Input<E>,
) => Promise<E extends { response: unknown } ? ResponseOf<E> : unknown>;

export interface Route {
  endpoint: Endpoint;
  handle(context: Anonymous, input: Record<keyof Input<Endpoint>, unknown>): Promise<unknown>;
}

/** Binds a declared endpoint to its handler, which gets the caller and input already checked. */
export function route<E extends Endpoint>(endpoint: E, handle: Handler<E>): Route {
  return { endpoint, handle: handle as unknown as Route["handle"] };
}
