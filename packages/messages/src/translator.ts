import { createInstance, type i18n, type TFunction } from "i18next";
import en from "../locales/en.json" with { type: "json" };
import { addFormats } from "./formats.ts";

export type Translate = TFunction;

export function createI18n(language = "en"): i18n {
  const instance = createInstance({
    lng: language,
    fallbackLng: "en",
    resources: { en: { translation: en } },
    initAsync: false,
    // The result is plain text; whatever puts it in a page escapes it there.
    interpolation: { escapeValue: false },
  });
  instance.init();
  addFormats(instance);
  return instance;
}

const shared = createI18n();

export const translatorFor = (language: string | null): Translate =>
  shared.getFixedT(language ?? "en");
