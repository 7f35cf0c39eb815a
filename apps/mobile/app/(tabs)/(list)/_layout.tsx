import { Stack } from "expo-router";
import { useWindowDimensions, View } from "react-native";
import { DomainList } from "../../../src/features/domains/domain-list.tsx";
import { usePalette } from "../../../src/ui/theme.ts";
import { WIDE_FROM } from "../../../src/ui/tokens.ts";

export default function ListLayout() {
  const { rule, sheet } = usePalette();
  const wide = useWindowDimensions().width >= WIDE_FROM;
  return (
    <View style={{ flex: 1, flexDirection: "row" }}>
      {wide && (
        <View style={{ width: 400, borderEndWidth: 1, borderColor: rule }}>
          <DomainList />
        </View>
      )}
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: sheet } }} />
    </View>
  );
}
