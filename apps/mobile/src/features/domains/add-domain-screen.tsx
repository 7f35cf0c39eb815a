import { addDomain } from "@monitor/core/api/domains";
import { router } from "expo-router";
import { useState, useTransition } from "react";
import { useTranslation } from "react-i18next";
import { write } from "../../api/hooks.ts";
import { Button, Field } from "../../ui/controls.tsx";
import { Padded, Screen, Scroll } from "../../ui/layout.tsx";

export function AddDomainScreen() {
  const { t } = useTranslation();
  const [name, setName] = useState("");
  const [error, setError] = useState<Error>();
  const [saving, startSaving] = useTransition();
  const submit = () =>
    startSaving(() =>
      write(addDomain, { body: { name } }).then(
        ({ id }) => router.replace(`/domains/${id}`),
        setError,
      ),
    );

  return (
    <Screen
      title={t("app.add.title")}
      action={<Button label={t("app.close")} onPress={() => router.dismissTo("/")} />}
    >
      <Scroll>
        <Padded>
          <Field
            label={t("app.add.name")}
            inputMode="url"
            autoFocus
            value={name}
            onChangeText={setName}
            onSubmitEditing={submit}
            error={error?.message}
          />
          <Button filled disabled={saving} label={t("app.add.submit")} onPress={submit} />
        </Padded>
      </Scroll>
    </Screen>
  );
}
