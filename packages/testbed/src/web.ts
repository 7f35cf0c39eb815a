import type { RequestListener } from "node:http";
import https from "node:https";
import tls from "node:tls";
import type { Minted } from "./authority.ts";
import type { Listeners } from "./listeners.ts";

/** Tests change its fields at will. */
export interface Site {
  certificate: Pick<Minted, "cert" | "key">;
  status: number;
  /** Takes over from `status`. */
  handle?: RequestListener;
}

export async function serveSite(listeners: Listeners, address: string, site: Site): Promise<Site> {
  const server = https.createServer(
    { SNICallback: (_, done) => done(null, tls.createSecureContext(site.certificate)) },
    (request, response) =>
      site.handle ? site.handle(request, response) : response.writeHead(site.status).end(),
  );
  await listeners.tcp(address, 443, server);
  return site;
}
