import { createI18n } from "@monitor/messages/translator";

export const i18n = createI18n();
