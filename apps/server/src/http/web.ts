import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { webDir as root } from "../paths.ts";

/** Expo puts a hash of the content in these files' names. */
const HASHED_FILE = /^\/(_expo\/static|assets)\//;

/** The app's web build. Any other path is one of its routes, and gets its page. */
export function createWeb(): Hono {
  const page = serveStatic({ root, path: "index.html" });
  return new Hono()
    .get("*", async (c, next) => {
      await next();
      const immutable = c.res.ok && HASHED_FILE.test(c.req.path);
      c.header("Cache-Control", immutable ? "public, max-age=31536000, immutable" : "no-cache");
    })
    .get("*", serveStatic({ root }), (c, next) =>
      HASHED_FILE.test(c.req.path) ? next() : page(c, next),
    );
}
