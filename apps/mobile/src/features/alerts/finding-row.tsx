import { acknowledgeAlert } from "@monitor/core/api/alerts";
import type { FindingReport } from "@monitor/core/report";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toastError, write } from "../../api/hooks.ts";
import { Badge } from "../../ui/badge.tsx";
import { Button } from "../../ui/controls.tsx";
import { Line, Row } from "../../ui/layout.tsx";
import { Text } from "../../ui/text.tsx";

interface Props {
  finding: Omit<FindingReport, "code">;
  unreadAlertId: string | null;
  children?: ReactNode;
}

export function FindingRow({ finding, unreadAlertId: id, children }: Props) {
  const { t } = useTranslation();
  return (
    <Row>
      <Line>
        <Text type="strong">{finding.title}</Text>
        <Badge status={finding.severity} />
      </Line>
      <Text>{finding.message}</Text>
      <Text tone="muted">{finding.fix}</Text>
      <Line>
        {children}
        {id && (
          <Button
            label={t("app.alerts.acknowledge")}
            onPress={() => write(acknowledgeAlert, { params: { id } }).catch(toastError)}
          />
        )}
      </Line>
    </Row>
  );
}
