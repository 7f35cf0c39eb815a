import dgram from "node:dgram";
import net from "node:net";

/** Opens sockets to literal addresses. Only the dialer uses it, after its guard. */
export interface Transport {
  /** A socket that will emit `connect` or `error`. */
  tcp(address: string, port: number): net.Socket;
  /** The same, for datagrams. */
  udp(address: string, port: number): dgram.Socket;
}

export const systemTransport: Transport = {
  tcp: (host, port) => net.connect({ host, port, noDelay: true }),
  udp(address, port) {
    const socket = dgram.createSocket(net.isIPv6(address) ? "udp6" : "udp4");
    socket.connect(port, address);
    return socket;
  },
};
