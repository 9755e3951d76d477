import { createInstance, type i18n } from "i18next";
import { en } from "@/i18n/resources/en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Ready on return, so that a background launch can word a notification without React. */
export function createTranslator(): i18n {
  const translator = createInstance({
    lng: "en",
    resources: { en: { translation: en } },
    initAsync: false,
    // The output is native text, not HTML.
    interpolation: { escapeValue: false },
  });
  void translator.init();
  return translator;
}
