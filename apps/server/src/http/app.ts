import { API_PREFIX } from "@monitor/core/api/endpoint";
import { Hono } from "hono";
import { compress } from "hono/compress";
import { secureHeaders } from "hono/secure-headers";
import { sql } from "kysely";
import { createApi } from "./api.ts";
import type { ApiServices } from "./route.ts";
import { createWeb } from "./web.ts";

export function createApp(services: ApiServices): Hono {
  const app = new Hono();
  app.use(secureHeaders({ strictTransportSecurity: false }), compress());
  app.route(API_PREFIX, createApi(services));
  app.get("/healthz", (c) =>
    sql`select 1`.execute(services.db).then(
      () => c.json({ status: "ok" }),
      () => c.json({ status: "unavailable" }, 503),
    ),
  );
  return app.route("/", createWeb());
}
