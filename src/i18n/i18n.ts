import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {englishResources} from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: {en: englishResources},
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: {escapeValue: false},
});
