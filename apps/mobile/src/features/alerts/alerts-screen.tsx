import { acknowledgeAlerts, listAlerts } from "@monitor/core/api/alerts";
import { Link } from "expo-router";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { toastError, useResource, write } from "../../api/hooks.ts";
import { Button } from "../../ui/controls.tsx";
import { Padded, Pending, Screen } from "../../ui/layout.tsx";
import { Text } from "../../ui/text.tsx";
import { FindingRow } from "./finding-row.tsx";

export function AlertsScreen() {
  const { t } = useTranslation();
  const { data, error, mutate } = useResource(listAlerts);
  const acknowledgeAll = () =>
    write(acknowledgeAlerts, { body: { upTo: data?.items[0]?.id } }).catch(toastError);
  const anyUnread = data?.items.some(({ acknowledged }) => !acknowledged);

  return (
    <Screen
      title={t("app.alerts.title")}
      action={
        anyUnread && <Button label={t("app.alerts.acknowledgeAll")} onPress={acknowledgeAll} />
      }
    >
      {(!data || error) && <Pending error={error} mutate={mutate} />}
      {data?.items.length === 0 && (
        <Padded>
          <Text tone="muted">{t("app.alerts.empty")}</Text>
        </Padded>
      )}
      <FlatList
        data={data?.items}
        renderItem={({ item }) => (
          <FindingRow finding={item} unreadAlertId={item.acknowledged ? null : item.id}>
            <Link
              href={item.domainId ? `/domains/${item.domainId}` : "/"}
              style={{ paddingVertical: 13, flexShrink: 1 }}
            >
              <Text type="small" tone="accent">
                {t(item.resolvedAt ? "app.alerts.resolved" : "app.alerts.raised", {
                  name: item.domain ?? t("app.list.title"),
                  at: item.createdAt,
                })}
              </Text>
            </Link>
          </FindingRow>
        )}
      />
    </Screen>
  );
}
