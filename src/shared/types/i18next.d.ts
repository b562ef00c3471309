import 'i18next';

import type {ENGLISH_STRINGS} from '../i18n/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ENGLISH_STRINGS;
  }
}
