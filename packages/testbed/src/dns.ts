import dgram from "node:dgram";
import net from "node:net";
import packet, { type Answer, type Packet, type Question } from "dns-packet";
import type { Listeners } from "./listeners.ts";

export const RCODES = { SERVFAIL: 2, NXDOMAIN: 3, REFUSED: 5 };
const MAX_UDP_BYTES = 1232;

export function answerFrom(records: Answer[], { name, type }: Question, flags = 0): Packet {
  const named = records.filter((record) => record.name === name);
  const answers = named.filter((record) => record.type === type);
  return { answers, flags: flags | (named.length > 0 ? 0 : RCODES.NXDOMAIN) };
}

/** Answers on UDP and TCP, and gives the real address of the former. */
export async function serveDns(
  listeners: Listeners,
  address: string,
  answer: (question: Question) => Packet,
) {
  function replyTo(message: Buffer): Packet {
    const { id, questions = [] } = packet.decode(message);
    return { type: "response", id, questions, ...(questions[0] && answer(questions[0])) };
  }

  const udp = dgram.createSocket("udp4", (message, peer) => {
    const reply = replyTo(message);
    const truncated = { ...reply, answers: [], flags: packet.TRUNCATED_RESPONSE };
    udp.send(
      packet.encode(packet.encodingLength(reply) > MAX_UDP_BYTES ? truncated : reply),
      peer.port,
      peer.address,
    );
  });
  const tcp = net.createServer((socket) =>
    socket.once("data", (message: Buffer) =>
      socket.end(packet.streamEncode(replyTo(message.subarray(2)))),
    ),
  );
  await listeners.tcp(address, 53, tcp);
  return listeners.udp(address, 53, udp);
}
