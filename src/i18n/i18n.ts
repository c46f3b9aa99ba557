import { createInstance } from 'i18next';

import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders no HTML, and escaping would corrupt the `/` in a formula.
  interpolation: { escapeValue: false },
});
