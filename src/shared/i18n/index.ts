import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';

import {ENGLISH_STRINGS} from './en';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {en: ENGLISH_STRINGS},
  defaultNS: 'common',
  // Lets `errors.<code>` resolve from the namespace of whichever feature defines the code.
  fallbackNS: Object.keys(ENGLISH_STRINGS),
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show its entities.
  interpolation: {escapeValue: false},
});
