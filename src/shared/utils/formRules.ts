import {LIMITS} from '../constants/limits.config';
import {i18n} from '../i18n';

function limitLength(limit: number): {value: number; message: string} {
  return {value: limit, message: i18n.t('validation.maxLength', {limit})};
}

/** react-hook-form rules; combine them by spreading. */
export const FORM_RULES = {
  required: {
    validate: (text: unknown) => String(text).trim() !== '' || i18n.t('validation.required'),
  },
  name: {maxLength: limitLength(LIMITS.nameLength)},
  longText: {maxLength: limitLength(LIMITS.textLength)},
  email: {
    pattern: {value: /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/, message: i18n.t('validation.email')},
  },
};

export const EMAIL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  inputMode: 'email',
} as const;
