import { type DomainSummary, listDomains } from "@monitor/core/api/domains";
import { listGroups } from "@monitor/core/api/groups";
import { getMonitorStatus } from "@monitor/core/api/monitor";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SectionList } from "react-native";
import { useResource } from "../../api/hooks.ts";
import { Badge } from "../../ui/badge.tsx";
import { Button, Field } from "../../ui/controls.tsx";
import { Legend, Line, Padded, Pending, Row, Screen } from "../../ui/layout.tsx";
import { Text } from "../../ui/text.tsx";

const needsAttention = ({ status }: DomainSummary) => status === "critical" || status === "warning";
const openAdd = () => router.navigate("/add");

export function DomainList() {
  const { t } = useTranslation();
  const domains = useResource(listDomains);
  const groups = useResource(listGroups).data?.items ?? [];
  const network = useResource(getMonitorStatus).data?.network ?? "ok";
  const [search, setSearch] = useState("");
  const [onlyTroubled, setOnlyTroubled] = useState(false);

  const all = domains.data?.items;
  const shown = (all ?? []).filter(
    (it) =>
      (!onlyTroubled || needsAttention(it)) &&
      [it.name, it.unicodeName, ...it.tags]
        .join()
        .toLowerCase()
        .includes(search.trim().toLowerCase()),
  );
  const sections = [...new Set(shown.map(({ groupId }) => groupId))].map((groupId) => ({
    key: String(groupId),
    label: groups.find(({ id }) => id === groupId)?.name ?? t("app.list.ungrouped"),
    data: shown.filter((it) => it.groupId === groupId),
  }));

  return (
    <Screen
      title={t("app.list.title")}
      action={<Button filled label={t("app.add.title")} onPress={openAdd} />}
    >
      {(!all || domains.error) && <Pending error={domains.error} mutate={domains.mutate} />}
      {all?.length === 0 && (
        <Padded>
          <Text tone="muted">{t("app.list.empty")}</Text>
          <Button label={t("app.list.addFirst")} onPress={openAdd} />
        </Padded>
      )}
      {all && all.length > 0 && (
        <SectionList
          sections={sections}
          keyboardShouldPersistTaps="handled"
          stickySectionHeadersEnabled={false}
          ListHeaderComponent={
            <Padded>
              {network !== "ok" && (
                <Text role="alert" tone="warning">
                  {t("findings.monitor.offline.message", { context: network })}
                </Text>
              )}
              {all.some(({ sample }) => sample) && (
                <Text type="small" tone="muted">
                  {t("app.list.sample")}
                </Text>
              )}
              <Button
                filled={onlyTroubled}
                label={t("app.list.summary", {
                  count: all.filter(needsAttention).length,
                  fine: all.filter(({ status }) => status === "ok").length,
                })}
                onPress={() => setOnlyTroubled(!onlyTroubled)}
              />
              <Field label={t("app.list.search")} value={search} onChangeText={setSearch} />
              {shown.length === 0 && <Text tone="muted">{t("app.list.noMatch")}</Text>}
            </Padded>
          }
          renderSectionHeader={({ section }) => <Legend label={section.label} />}
          renderItem={({ item }) => <DomainRow domain={item} />}
        />
      )}
    </Screen>
  );
}

function DomainRow({ domain }: { domain: DomainSummary }) {
  const { t } = useTranslation();
  const count = domain.daysToExpiry ?? 0;
  return (
    <Row onPress={() => router.navigate(`/domains/${domain.id}`)}>
      <Line>
        <Text type="strong">{domain.unicodeName}</Text>
        <Badge status={domain.status} />
      </Line>
      <Line>
        <Text type="small" tone="muted">
          {[domain.worstFinding?.title, ...domain.tags].filter(Boolean).join(" · ")}
        </Text>
        {count > 0 && (
          <Text type="small" tone="muted">
            {t("duration.day", { count })}
          </Text>
        )}
      </Line>
    </Row>
  );
}
