import {FORM_RULES} from '@shared/utils/formRules';

export function getLengthError(text: string): string | undefined {
  const {value: maxLength, message} = FORM_RULES.longText.maxLength;
  return text.length > maxLength ? message : undefined;
}
