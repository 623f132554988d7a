import { createInstance } from "i18next";
import en from "./en";

const i18n = createInstance();

i18n.init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
});

export default i18n;
