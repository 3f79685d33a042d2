import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { enUS } from './en-US';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof enUS;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en-US',
  fallbackLng: 'en-US',
  defaultNS: 'common',
  resources: { 'en-US': enUS },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities such as &amp;.
  interpolation: { escapeValue: false },
});
