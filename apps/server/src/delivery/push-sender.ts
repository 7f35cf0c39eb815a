import type { Severity } from "@monitor/core/findings";
import type { Logger } from "pino";

export interface Push {
  /** The worst of the alerts that it carries. */
  alertId: string;
  domainId: string | null;
  severity: Severity;
  title: string;
  body: string;
}

/** Takes a push to a person's devices. If it rejects, the push is tried again. */
export interface PushSender {
  send(userId: string, push: Push): Promise<void>;
}

/** The local sender: the log, beside the feed that every alert is in anyway. */
export function logPushSender(log: Logger): PushSender {
  return { send: async (userId, push) => log.info({ userId, push }, "Push") };
}
