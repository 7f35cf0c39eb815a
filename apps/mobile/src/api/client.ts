import {
  API_PREFIX,
  type Endpoint,
  type PathParams,
  type ResponseOf,
} from "@monitor/core/api/endpoint";
import type * as v from "valibot";
import { i18n } from "../i18n.ts";
import { getSession, setSession } from "./session.ts";

type Given<Schema> = Schema extends v.GenericSchema ? v.InferInput<Schema> : never;

export interface Request<E extends Endpoint> {
  params?: PathParams<E["path"]>;
  query?: Given<E["query"]>;
  body?: Given<E["body"]>;
}

/** Rejects with a message that can be shown. */
export async function call<E extends Endpoint>(
  endpoint: E,
  { params, query, body }: Request<E> = {},
  server = getSession()?.server,
): Promise<ResponseOf<E>> {
  const token = endpoint.public ? undefined : getSession()?.token;
  const path = endpoint.path.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(`${(params as Record<string, string>)[name]}`),
  );
  const search = new URLSearchParams(query as Record<string, string>);
  const unreachable = () => Promise.reject(new Error(i18n.t("app.unreachable")));

  const response = await fetch(`${server}${API_PREFIX}${path}?${search}`, {
    method: endpoint.method,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    body: JSON.stringify(body),
  }).catch(unreachable);
  if (response.ok) return (endpoint.response && response.json()) as ResponseOf<E>;
  if (response.status === 401 && token && token === getSession()?.token) setSession(null);
  throw new Error((await response.json().catch(unreachable)).detail);
}
