import { checkDomain, type DomainDetail, getDomain } from "@monitor/core/api/domains";
import { addHost } from "@monitor/core/api/hosts";
import { hostName } from "@monitor/core/names";
import { may } from "@monitor/core/rights";
import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { toastError, useResource, write } from "../../api/hooks.ts";
import { Badge } from "../../ui/badge.tsx";
import { Button } from "../../ui/controls.tsx";
import { Legend, Line, Pending, Row, Screen, Scroll } from "../../ui/layout.tsx";
import { Text } from "../../ui/text.tsx";
import { FindingRow } from "../alerts/finding-row.tsx";
import { AboutPanel } from "./about-panel.tsx";
import { DnsPanel, MailPanel, RegistrationPanel } from "./panels.tsx";

export function DomainScreen() {
  const { t } = useTranslation();
  const params = { id: useLocalSearchParams<{ id: string }>().id };
  const { data: domain, error, mutate } = useResource(getDomain, { params });
  return (
    <Screen
      title={domain?.unicodeName ?? ""}
      action={<Button label={t("app.close")} onPress={() => router.dismissTo("/")} />}
    >
      {(!domain || error) && <Pending error={error} mutate={mutate} />}
      {domain && (
        <Scroll>
          <Row>
            <Line>
              <Badge status={domain.status} />
              {domain.name !== domain.unicodeName && <Text tone="muted">{domain.name}</Text>}
              <Button
                label={t("app.domain.checkNow")}
                onPress={() => write(checkDomain, { params }).catch(toastError)}
              />
            </Line>
          </Row>
          {domain.findings.map((it) => (
            <FindingRow
              key={`${it.alertId} ${it.message}`}
              finding={it}
              unreadAlertId={it.alertId}
            />
          ))}
          <Hosts domain={domain} />
          {domain.registration && <RegistrationPanel report={domain.registration} />}
          {domain.dns && <DnsPanel report={domain.dns} />}
          {domain.email && <MailPanel report={domain.email} />}
          <AboutPanel key={domain.id} domain={domain} />
        </Scroll>
      )}
    </Screen>
  );
}

function Hosts({ domain }: { domain: DomainDetail }) {
  const { t } = useTranslation();
  const add = (label: string) =>
    write(addHost, { params: { id: domain.id }, body: { label } }).catch(toastError);
  return (
    <>
      <Legend label={t("app.domain.hosts")} />
      {domain.hosts.map(({ id, name, status, certificate }) => (
        <Row key={id}>
          <Line>
            <Text type="strong">{name}</Text>
            <Badge status={status} />
          </Line>
          {certificate && (
            <Text type="small" tone="muted">
              {t("app.domain.certificate", {
                until: certificate.notAfter,
                issuer: certificate.issuer,
              })}
            </Text>
          )}
        </Row>
      ))}
      {domain.missingHosts.map((label) => (
        <Row key={label}>
          <Line>
            <Text tone="warning">
              {t("app.domain.missingHost", { name: hostName(label, domain.name) })}
            </Text>
            {may(domain, "configure") && (
              <Button label={t("app.domain.addHost")} onPress={() => add(label)} />
            )}
          </Line>
        </Row>
      ))}
    </>
  );
}
