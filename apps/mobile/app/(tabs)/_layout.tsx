import { countUnreadAlerts } from "@monitor/core/api/alerts";
import { Redirect, Tabs } from "expo-router";
import { Bell, Globe } from "lucide-react-native";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useResource } from "../../src/api/hooks.ts";
import { useSession } from "../../src/api/session.ts";
import { usePalette } from "../../src/ui/theme.ts";
import { WIDE_FROM } from "../../src/ui/tokens.ts";

export default function TabsLayout() {
  const { t } = useTranslation();
  const { surface, sheet, rule, accent, muted } = usePalette();
  const wide = useWindowDimensions().width >= WIDE_FROM;
  const { bottom } = useSafeAreaInsets();
  const unread = useResource(countUnreadAlerts).data?.count;
  if (!useSession()) return <Redirect href="/sign-in" />;

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarPosition: wide ? "left" : "bottom",
        tabBarActiveTintColor: accent,
        tabBarActiveBackgroundColor: sheet,
        tabBarInactiveTintColor: muted,
        tabBarBadgeStyle: { backgroundColor: accent, color: surface },
        tabBarStyle: {
          backgroundColor: surface,
          borderColor: rule,
          ...(wide ? { minWidth: 180 } : { height: 58 + bottom }),
        },
      }}
    >
      <Tabs.Screen
        name="(list)"
        options={{
          title: t("app.list.title"),
          tabBarIcon: ({ color }) => <Globe color={color} size={20} />,
        }}
      />
      <Tabs.Screen
        name="alerts"
        options={{
          title: t("app.alerts.title"),
          tabBarBadge: unread || undefined,
          tabBarIcon: ({ color }) => <Bell color={color} size={20} />,
        }}
      />
    </Tabs>
  );
}
