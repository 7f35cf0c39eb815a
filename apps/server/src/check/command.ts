import fs from "node:fs/promises";
import { setTimeout as sleep } from "node:timers/promises";
import { BADGES, type Badge } from "@monitor/core/badge";
import { parseDomainName } from "@monitor/core/names";
import { SECOND } from "@monitor/core/time";
import { translatorFor } from "@monitor/messages/translator";
import type { Network } from "@monitor/probes/network/network";
import { SingleBar } from "cli-progress";
import pLimit from "p-limit";
import { inspectDomain } from "../monitoring/inspect.ts";
import { createProbes } from "../monitoring/probes.ts";
import { OperatorError } from "../operator-error.ts";
import type { Settings } from "../settings.ts";
import { formatReports, printable } from "./format.ts";

export const EXIT_CODES: Record<Badge, number> = {
  ok: 0,
  warning: 1,
  critical: 2,
  unknown: 3,
  paused: 3,
};

const AT_ONCE = 16;
const UNPACED_NAMES = 5;
const MAX_FILE_BYTES = 2 * 1024 * 1024;

interface Request {
  names: string[];
  file?: string | undefined;
  json?: boolean | undefined;
}

/** Gives what to print, and the exit code. */
export async function runCheck(
  { names, file, json }: Request,
  settings: Settings,
  network: Network,
) {
  const typed = [...names, ...(file ? await namesIn(file) : [])];
  if (typed.length === 0) throw new OperatorError("Give a name to check, or --file.");
  const targets = [
    ...new Map(typed.map(parse).map((it) => [`${it.label} ${it.name}`, it])).values(),
  ];

  const probes = createProbes(network, settings);
  const bar = targets.length > UNPACED_NAMES ? new SingleBar({ clearOnComplete: true }) : undefined;
  bar?.start(targets.length, 0);
  const limit = pLimit(AT_ONCE);
  const inspections = await Promise.all(
    targets.map(async (target, index) => {
      await sleep((Math.max(0, index - UNPACED_NAMES + 1) * SECOND) / settings.registryRate);
      return limit(() => inspectDomain(probes, target)).finally(() => bar?.increment());
    }),
  );
  bar?.stop();

  const reports = inspections.map(({ report }) => report);
  const worst = BADGES.find((badge) => reports.some(({ status }) => status === badge)) ?? "unknown";
  const noResolver = inspections.some((it) => it.network === "no-resolver");
  return {
    output: json ? JSON.stringify(reports, null, 2) : formatReports(reports),
    warning: noResolver
      ? "No DNS resolver answers. Check the network or MONITOR_DNS_SERVERS."
      : null,
    exitCode: EXIT_CODES[noResolver ? "unknown" : worst],
  };
}

function parse(typed: string) {
  const parsed = parseDomainName(typed);
  if (parsed.ok) return parsed;
  throw new OperatorError(
    `"${printable(typed.slice(0, 80))}": ${translatorFor(null)(`names.${parsed.reason}`)}`,
  );
}

async function namesIn(file: string): Promise<string[]> {
  if ((await fs.stat(file)).size > MAX_FILE_BYTES) throw new OperatorError(`${file} is over 2 MB.`);
  const text = new TextDecoder().decode(await fs.readFile(file));
  return text
    .replace(/#.*/g, "")
    .split(/[\s,;"]+/)
    .filter(Boolean);
}
