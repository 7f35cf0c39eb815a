import { signInWithLink } from "@monitor/core/api/account";
import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { call } from "../../api/client.ts";
import { setSession } from "../../api/session.ts";
import { i18n } from "../../i18n.ts";
import { Button, Field } from "../../ui/controls.tsx";
import { Padded, Screen, Scroll } from "../../ui/layout.tsx";
import { Text } from "../../ui/text.tsx";

const LINK = /^(https?:\/\/\S+)\/sign-in#token=(\w+)$/;

async function signIn(link: string) {
  const [, named, token] = LINK.exec(link.trim()) ?? [];
  if (!named || !token) throw new Error(i18n.t("app.signIn.notALink"));
  // On a phone, the link is also what names the server.
  const server = Platform.OS === "web" ? location.origin : named;
  setSession({ server, token: (await call(signInWithLink, { body: { token } }, server)).token });
  router.replace("/");
}

export function SignInScreen() {
  const { t } = useTranslation();
  const [link, setLink] = useState("");
  const [error, setError] = useState<Error>();
  const submit = () => signIn(link).catch(setError);

  useEffect(() => {
    if (Platform.OS === "web" && LINK.test(location.href)) signIn(location.href).catch(setError);
  }, []);

  return (
    <Screen title={t("app.signIn.title")}>
      <Scroll>
        <Padded>
          <Text tone="muted">{t("app.signIn.help")}</Text>
          <Field
            label={t("app.signIn.link")}
            inputMode="url"
            value={link}
            onChangeText={setLink}
            onSubmitEditing={submit}
            error={error?.message}
          />
          <Button filled label={t("app.signIn.title")} onPress={submit} />
        </Padded>
      </Scroll>
    </Screen>
  );
}
