import dgram from "node:dgram";
import { once } from "node:events";
import net from "node:net";
import type { Transport } from "@monitor/probes/network/transport";

const LOOPBACK = "127.0.0.1";

/** Stands loopback listeners in for made-up addresses, so that nothing can leave the machine. */
export function createListeners() {
  const ports = new Map<string, number>();
  const closers: (() => void)[] = [];
  const uplink = { cut: false };
  const portOf = (key: string) => (uplink.cut ? undefined : ports.get(key));

  const transport: Transport = {
    tcp(address, port) {
      const real = portOf(`tcp ${address} ${port}`);
      // A socket that is never connected is as silent as a dropped packet.
      return real ? net.connect(real, LOOPBACK) : new net.Socket();
    },
    udp(address, port) {
      const socket = dgram.createSocket("udp4");
      const real = portOf(`udp ${address} ${port}`);
      if (real) socket.connect(real, LOOPBACK);
      return socket;
    },
  };

  return {
    transport,
    uplink,
    async tcp(address: string, port: number, server: net.Server) {
      server.on("connection", (socket) => socket.on("error", () => {}).unref());
      await once(server.listen(0, LOOPBACK), "listening");
      ports.set(`tcp ${address} ${port}`, (server.address() as net.AddressInfo).port);
      closers.push(() => server.close());
    },
    async udp(address: string, port: number, socket: dgram.Socket) {
      await once(socket.bind(0, LOOPBACK), "listening");
      ports.set(`udp ${address} ${port}`, socket.address().port);
      closers.push(() => socket.close());
      return `${LOOPBACK}:${socket.address().port}`;
    },
    close() {
      for (const close of closers) close();
    },
  };
}

export type Listeners = ReturnType<typeof createListeners>;
