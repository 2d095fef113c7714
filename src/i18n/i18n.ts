import { createInstance } from 'i18next';

import { RESOURCES } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: (typeof RESOURCES)['en'];
  }
}

// Hermes has no Intl.PluralRules, so i18next applies the English rule to every language.
// A Japanese plural therefore needs a `_one` key as well as `_other`.
export const i18n = createInstance();

void i18n.init({
  resources: RESOURCES,
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React renders text verbatim, and the PDF and map templates escape their own input.
  interpolation: { escapeValue: false },
});
