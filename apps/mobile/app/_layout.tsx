import { getMe } from "@monitor/core/api/account";
import { Slot } from "expo-router";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import Toast from "react-native-toast-message";
import { useResource } from "../src/api/hooks.ts";
import { i18n } from "../src/i18n.ts";
import { PaletteContext } from "../src/ui/theme.ts";
import { PALETTES } from "../src/ui/tokens.ts";

export default function Root() {
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const theme = useResource(getMe).data?.theme ?? "system";
  return (
    <I18nextProvider i18n={i18n}>
      <PaletteContext value={PALETTES[theme === "system" ? system : theme]}>
        <Slot />
        <Toast />
      </PaletteContext>
    </I18nextProvider>
  );
}
