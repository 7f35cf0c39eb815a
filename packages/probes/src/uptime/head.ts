import { DialError } from "../network/dial-error.ts";

const MAX_HEAD_BYTES = 256 * 1024;

export interface Head {
  statusCode: number;
  values(name: string): string[];
}

/** Reads up to the final response's blank line. Node's own parser refuses what browsers open. */
export async function readHead(stream: AsyncIterable<Buffer>): Promise<Head> {
  const blankLine = /\n\r?\n/g;
  let text = "";
  let size = 0;
  for await (const chunk of stream) {
    blankLine.lastIndex = Math.max(0, text.length - 2);
    text += chunk.toString("latin1");
    for (let end = blankLine.exec(text); end; end = blankLine.exec(text)) {
      const head = parseHead(text.slice(0, end.index));
      if (head.statusCode >= 200) return head;
      text = text.slice(blankLine.lastIndex);
      blankLine.lastIndex = 0;
    }
    size += chunk.length;
    if (size > MAX_HEAD_BYTES) throw new DialError("too-large");
  }
  throw new DialError("reset");
}

function parseHead(text: string): Head {
  const [statusLine = "", ...lines] = text.trimStart().split("\n");
  const status = /^HTTP\/\d(?:\.\d)? +(\d{3})/i.exec(statusLine)?.[1];
  if (!status) throw new DialError("malformed");
  return {
    statusCode: Number(status),
    values: (name) =>
      lines
        .filter((line) => line.slice(0, name.length + 1).toLowerCase() === `${name}:`)
        .map((line) => line.slice(name.length + 1).trim()),
  };
}
