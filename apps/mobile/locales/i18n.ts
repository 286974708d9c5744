import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as translation from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'es',
  resources: { es: { translation: { ...translation } } },
  initAsync: false,
  // React already renders interpolated values as text.
  interpolation: { escapeValue: false },
});
