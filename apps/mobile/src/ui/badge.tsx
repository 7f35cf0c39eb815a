import type { Badge as Status } from "@monitor/core/badge";
import {
  CircleCheck,
  CircleDashed,
  CirclePause,
  Info,
  OctagonAlert,
  TriangleAlert,
} from "lucide-react-native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "./text.tsx";
import { usePalette } from "./theme.ts";

const LOOKS = {
  ok: [CircleCheck, "ok"],
  warning: [TriangleAlert, "warning"],
  critical: [OctagonAlert, "critical"],
  unknown: [CircleDashed, "muted"],
  paused: [CirclePause, "muted"],
  info: [Info, "muted"],
} as const;

export function Badge({ status }: { status: Status | "info" }) {
  const { t } = useTranslation();
  const [Icon, tone] = LOOKS[status];
  return (
    <View style={{ flexDirection: "row", alignItems: "center", gap: 4 }}>
      <Icon size={15} color={usePalette()[tone]} aria-hidden />
      <Text type="legend" tone={tone}>
        {t(`app.status.${status}`)}
      </Text>
    </View>
  );
}
