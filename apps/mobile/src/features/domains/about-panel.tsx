import { type DomainDetail, deleteDomain } from "@monitor/core/api/domains";
import { may } from "@monitor/core/rights";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { toastError, write } from "../../api/hooks.ts";
import { Button } from "../../ui/controls.tsx";
import { Legend, Line, Padded, Row } from "../../ui/layout.tsx";
import { Text } from "../../ui/text.tsx";
import { Fact } from "./panels.tsx";

export function AboutPanel({ domain }: { domain: DomainDetail }) {
  const { t } = useTranslation();
  const [confirming, setConfirming] = useState(false);
  const remove = () =>
    write(deleteDomain, { params: { id: domain.id } }).then(
      () => router.dismissTo("/"),
      toastError,
    );

  return (
    <>
      <Legend label={t("app.about.title")} />
      <Row>
        <Fact label={t("app.about.tags")} value={domain.tags.join(", ") || t("values.none")} />
        <Fact label={t("app.about.notes")} value={domain.notes || t("values.none")} />
        <Fact
          label={t("app.about.members")}
          value={domain.members.map(({ email }) => email).join("\n")}
        />
      </Row>
      {may(domain, "administer") && (
        <Padded>
          {confirming && (
            <Text role="alert">{t("app.about.confirm", { name: domain.unicodeName })}</Text>
          )}
          <Line>
            <Button
              label={t(confirming ? "app.about.keep" : "app.about.delete")}
              onPress={() => setConfirming(!confirming)}
            />
            {confirming && <Button filled label={t("app.about.deleteForGood")} onPress={remove} />}
          </Line>
        </Padded>
      )}
    </>
  );
}
