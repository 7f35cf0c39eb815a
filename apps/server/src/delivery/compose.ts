import { worstFirst } from "@monitor/core/findings";
import type { Translate } from "@monitor/messages/translator";
import { type Stored, word } from "../alerts/wording.ts";
import type { Push } from "./push-sender.ts";

const MAX_LINES = 4;

type Carried = Stored & { id: string; domainId: string | null };

/** Words one push for alerts that are given oldest first. */
export function composePush(t: Translate, alerts: Carried[]): Push | undefined {
  const [worst] = alerts.toSorted(worstFirst);
  if (!worst) return;
  const about = { alertId: worst.id, domainId: worst.domainId, severity: worst.severity };
  const headline = (alert: Carried) => {
    const { host, title } = word(t, alert);
    const name = host ?? alert.domain;
    return name ? t("push.headline", { name, title }) : title;
  };

  if (alerts.length === 1) {
    return { ...about, title: headline(worst), body: word(t, worst).message };
  }
  const lines = alerts.toSorted(worstFirst).slice(0, MAX_LINES).map(headline);
  if (alerts.length > MAX_LINES) lines.push(t("push.more", { count: alerts.length - MAX_LINES }));
  const allClear = alerts.every(({ code }) => code === "host.recovered");
  const title = t(allClear ? "push.recoveries" : "push.alerts", { count: alerts.length });
  return { ...about, title, body: lines.join("\n") };
}
