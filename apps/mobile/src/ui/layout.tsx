import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "./controls.tsx";
import { Text } from "./text.tsx";
import { usePalette } from "./theme.ts";
import { SPACE } from "./tokens.ts";

type Children = { children?: ReactNode };

export function Screen({
  title,
  action,
  children,
}: Children & { title: string; action?: ReactNode }) {
  const look = {
    flex: 1,
    backgroundColor: usePalette().sheet,
    paddingTop: useSafeAreaInsets().top,
  };
  return (
    <View style={look}>
      <Padded>
        <Line>
          <Text type="title" role="heading">
            {title}
          </Text>
          {action}
        </Line>
      </Padded>
      {children}
    </View>
  );
}

export const Scroll = ({ children }: Children) => (
  <ScrollView keyboardShouldPersistTaps="handled" automaticallyAdjustKeyboardInsets>
    {children}
  </ScrollView>
);

export const Padded = ({ children }: Children) => (
  <View style={{ padding: SPACE.m, gap: SPACE.m }}>{children}</View>
);

/** Its children at the two ends. */
export const Line = ({ children }: Children) => (
  <View
    style={{
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "space-between",
      gap: SPACE.m,
    }}
  >
    {children}
  </View>
);

export function Row({ onPress, children }: Children & { onPress?(): void }) {
  const { surface, sheet, rule } = usePalette();
  const look = {
    backgroundColor: surface,
    borderColor: rule,
    borderTopWidth: 1,
    paddingHorizontal: SPACE.m,
    paddingVertical: 12,
    gap: 4,
  };
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Pressable
      role="link"
      onPress={onPress}
      style={({ pressed }) => [look, pressed && { backgroundColor: sheet }]}
    >
      {children}
    </Pressable>
  );
}

export const Legend = ({ label }: { label: string }) => (
  <Text
    type="legend"
    tone="muted"
    role="heading"
    style={{ padding: SPACE.m, paddingBottom: SPACE.s }}
  >
    {label}
  </Text>
);

/** Stands in for data that is loading, or that failed to. */
export function Pending({ error, mutate }: { error?: Error; mutate(): unknown }) {
  const { t } = useTranslation();
  const { accent } = usePalette();
  if (!error) return <ActivityIndicator aria-label={t("app.loading")} color={accent} />;
  return (
    <Padded>
      <Text role="alert" tone="critical">
        {error.message}
      </Text>
      <Button label={t("app.retry")} onPress={() => mutate()} />
    </Padded>
  );
}
