import { once } from "node:events";
import http from "node:http";
import net from "node:net";
import tls from "node:tls";
import { DialError } from "./dial-error.ts";
import type { Network } from "./network.ts";

export const USER_AGENT = "domain-ssl-monitor (uptime and certificate checks)";

const MAX_REDIRECTS = 5;
export const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);

export interface DownloadOptions {
  maxBytes: number;
  accept?: string;
  signal?: AbortSignal;
}

export interface Download {
  status: number;
  headers: http.IncomingHttpHeaders;
  body: Buffer;
}

/** A GET over verified TLS or plain HTTP, with redirects, within a time and a size. */
export async function download(
  network: Network,
  link: string,
  options: DownloadOptions,
): Promise<Download> {
  const signal = options.signal ?? AbortSignal.timeout(network.timeouts.exchange);
  let url = new URL(link);
  for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
    const answer = await get(network, url, { ...options, signal });
    if (!REDIRECT_STATUSES.has(answer.status) || !answer.headers.location) return answer;
    url = new URL(answer.headers.location, url);
  }
  throw new DialError("too-many-redirects");
}

function get(
  { dialer, secureContext }: Network,
  url: URL,
  { maxBytes, accept = "*/*", signal }: DownloadOptions & { signal: AbortSignal },
): Promise<Download> {
  const secure = url.protocol === "https:";
  const { host, port } = endpointOf(url);

  return dialer.tcp({ host, port, signal }, async (socket) => {
    const servername = net.isIP(host) ? undefined : host;
    const request = http.get({
      createConnection: () =>
        secure ? tls.connect({ socket, host, servername, secureContext }) : socket,
      path: url.pathname + url.search,
      headers: { host: url.host, accept, "user-agent": USER_AGENT, connection: "close" },
    });
    request.on("error", () => socket.destroy());
    const [response] = (await once(request, "response")) as [http.IncomingMessage];
    return {
      status: response.statusCode ?? 0,
      headers: response.headers,
      body: await readAtMost(response, maxBytes),
    };
  });
}

async function readAtMost(stream: AsyncIterable<Buffer>, maxBytes: number): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of stream) {
    size += chunk.length;
    if (size > maxBytes) throw new DialError("too-large");
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

export function endpointOf({ protocol, hostname, port }: URL): { host: string; port: number } {
  if (protocol !== "https:" && protocol !== "http:") throw new DialError("malformed");
  return {
    host: hostname.replace(/^\[|\]$/g, ""),
    port: Number(port) || (protocol === "https:" ? 443 : 80),
  };
}
