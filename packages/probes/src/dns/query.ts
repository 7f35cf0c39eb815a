import { randomInt } from "node:crypto";
import { on } from "node:events";
import packet, { type DecodedPacket, type RecordType } from "dns-packet";
import { DialError, failureOf } from "../network/dial-error.ts";
import type { Network } from "../network/network.ts";

export type Reply = DecodedPacket & { rcode: string };

const UDP_PAYLOAD_SIZE = 1232;

/** Asks one address with RD=0 and EDNS, again if the datagram is lost, and by TCP on truncation. */
export async function query(
  { dialer, timeouts }: Network,
  host: string,
  name: string,
  type: RecordType,
): Promise<Reply> {
  const id = randomInt(0x1_0000);
  const edns = { type: "OPT", name: ".", udpPayloadSize: UDP_PAYLOAD_SIZE } as packet.OptAnswer;
  const question = {
    type: "query" as const,
    id,
    flags: 0,
    questions: [{ name, type }],
    additionals: [edns],
  };
  const target = () => ({ host, port: 53, signal: AbortSignal.timeout(timeouts.query) });

  const overUdp = () =>
    dialer.udp(target(), async (socket) => {
      socket.send(packet.encode(question));
      for await (const [message] of on(socket, "message", { close: ["close"] })) {
        if (message.readUInt16BE(0) === id) return packet.decode(message) as Reply;
      }
      throw new DialError("reset");
    });

  const reply = await overUdp().catch((error) =>
    failureOf(error) === "timeout" ? overUdp() : Promise.reject(error),
  );
  if (!reply.flag_tc) return reply;

  return dialer.tcp(target(), async (socket) => {
    socket.write(packet.streamEncode(question));
    let received = Buffer.alloc(0);
    for await (const chunk of socket) {
      received = Buffer.concat([received, chunk]);
      if (received.length > 2 && received.length >= 2 + received.readUInt16BE(0)) {
        return packet.decode(received.subarray(2)) as Reply;
      }
    }
    throw new DialError("reset");
  });
}
