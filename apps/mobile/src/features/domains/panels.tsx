import { type DnsReport, RECORD_TYPES } from "@monitor/core/dns/report";
import type { MailReport } from "@monitor/core/mail/report";
import type { RegistrationReport } from "@monitor/core/registration/report";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Legend, Row } from "../../ui/layout.tsx";
import { Text } from "../../ui/text.tsx";

export function Fact({ label, value }: { label: string; value: string | null | undefined }) {
  const { t } = useTranslation();
  return (
    <View style={{ flexDirection: "row" }}>
      <Text tone="muted" style={{ width: 120, flexShrink: 0 }}>
        {label}
      </Text>
      <Text selectable>{value ?? t("app.status.unknown")}</Text>
    </View>
  );
}

export function RegistrationPanel({ report }: { report: RegistrationReport }) {
  const { t } = useTranslation();
  const day = (at: string | null) => at && t("app.day", { at });
  const onOff = (on: boolean | null) => (on === null ? null : t(on ? "app.on" : "app.off"));
  const facts = {
    expires: day(report.expiresAt),
    registrar: report.registrar,
    statuses: report.statuses.join(", ") || null,
    lock: onOff(report.transferLocked),
    dnssec: onOff(report.dnssec),
    nameservers: report.nameservers.join("\n") || null,
    fetched: day(report.fetchedAt),
  };
  return (
    <>
      <Legend label={t("app.registration.title")} />
      <Row>
        {report.error && <Text tone="warning">{t("findings.domain.data-unavailable.title")}</Text>}
        {Object.entries(facts).map(([key, value]) => (
          <Fact key={key} label={t(`app.registration.${key}`)} value={value} />
        ))}
      </Row>
    </>
  );
}

export function DnsPanel({ report }: { report: DnsReport }) {
  const { t } = useTranslation();
  const failure = (reason: string | null) =>
    reason && <Text tone="warning">{t("app.dns.failed", { reason })}</Text>;
  return (
    <>
      <Legend label={t("app.dns.title")} />
      {report.error && <Row>{failure(report.error)}</Row>}
      {report.servers.map((server) => (
        <Row key={server.server}>
          <Text type="strong">{server.server}</Text>
          {failure(server.error) ||
            RECORD_TYPES.map((type) => (
              <Fact
                key={type}
                label={
                  report.divergent.includes(type)
                    ? t("app.dns.differs", { type: type.toUpperCase() })
                    : type.toUpperCase()
                }
                value={
                  server[type]
                    ?.map((it) => (typeof it === "string" ? it : `${it.pref} ${it.host}`))
                    .join("\n") || t("values.none")
                }
              />
            ))}
        </Row>
      ))}
    </>
  );
}

export function MailPanel({ report }: { report: MailReport }) {
  const { t } = useTranslation();
  return (
    <>
      <Legend label={t("app.mail.title")} />
      {(["spf", "dmarc"] as const).map((kind) => (
        <Row key={kind}>
          <Fact label={kind.toUpperCase()} value={t(`app.mail.${report[`${kind}Verdict`]}`)} />
          <Text type="small" tone="muted" selectable>
            {report[kind]}
          </Text>
        </Row>
      ))}
    </>
  );
}
