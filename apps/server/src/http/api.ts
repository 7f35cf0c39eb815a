import type { Endpoint } from "@monitor/core/api/endpoint";
import { Id } from "@monitor/core/schemas";
import { type Translate, translatorFor } from "@monitor/messages/translator";
import { type Context, Hono } from "hono";
import { bodyLimit } from "hono/body-limit";
import { cors } from "hono/cors";
import * as v from "valibot";
import { authenticate } from "../accounts/sessions.ts";
import { openApiDocument } from "./openapi.ts";
import { problemFor } from "./problems.ts";
import { notFound, Refusal } from "./refusal.ts";
import type { ApiServices, Route } from "./route.ts";
import { routes } from "./routes.ts";

const MAX_BODY_BYTES = 1024 * 1024;

type Env = { Variables: { t: Translate | undefined } };

export function createApi(services: ApiServices): Hono<Env> {
  const api = new Hono<Env>();
  // Any origin may call, since a bearer token is never sent unasked as a cookie is.
  api.use(cors());
  api.use((c, next) => {
    c.header("Cache-Control", "no-store");
    return next();
  });
  api.use(
    bodyLimit({
      maxSize: MAX_BODY_BYTES,
      onError() {
        throw new Refusal("too-large");
      },
    }),
  );

  api.get("/openapi.json", (c) => c.json(openApiDocument(routes.map((it) => it.endpoint))));
  for (const route of routes) {
    api.on(route.endpoint.method, route.endpoint.path, (c) => answer(services, route, c));
  }
  api.all("*", () => Promise.reject(notFound()));

  api.onError((error, c) => {
    const problem = problemFor(error, c.get("t") ?? translatorFor(null));
    if (problem.status >= 500) services.log.error({ err: error }, "A request failed");
    if (problem.status === 503) c.header("Retry-After", "5");
    if (problem.status === 401) c.header("WWW-Authenticate", "Bearer");
    return c.json(problem, problem.status as 400, { "Content-Type": "application/problem+json" });
  });
  return api;
}

async function answer(services: ApiServices, { endpoint, handle }: Route, c: Context<Env>) {
  const now = services.clock.now();
  const token = c.req.header("Authorization")?.match(/^Bearer +(\S+)$/i)?.[1];
  const caller = endpoint.public ? undefined : await authenticate(services.db, token, now);
  const t = translatorFor(caller?.user.locale ?? null);
  c.set("t", t);

  const result = await handle({ ...services, ...caller, now, t }, await inputOf(endpoint, c));
  if (endpoint.method !== "GET") services.wakeWorker();
  if (!endpoint.response) return c.body(null, endpoint.status ?? 204);
  return c.json(result, endpoint.status ?? 200);
}

async function inputOf({ query, body }: Endpoint, c: Context<Env>) {
  const params = c.req.param();
  if (!Object.values(params).every((id) => v.is(Id, id))) throw notFound();
  return {
    params,
    query: query && v.parse(query, c.req.query()),
    body: body && v.parse(body, parseJson(await c.req.text())),
  };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text || "{}");
  } catch {
    throw new Refusal("invalid", "problems.not-json", { field: "body" });
  }
}
