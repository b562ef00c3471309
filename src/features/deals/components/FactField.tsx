import {createContext, useContext, type ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {AppText, FormTextField} from '@shared/components';
import type {ENGLISH_STRINGS} from '@shared/i18n/en';

import type {FactsFormValues} from '../services/factsForm';

export const INPUT_PROPS_BY_KIND = {
  name: {autoCapitalize: 'words', autoCorrect: false},
  url: {inputMode: 'url', autoCapitalize: 'none', autoCorrect: false},
  answer: {multiline: true},
  // A digits-only keypad could not type "1.5M" or a minus sign.
  amount: {keyboardType: 'numbers-and-punctuation', autoCorrect: false},
  count: {inputMode: 'numeric'},
} as const;

/** The name of the field that takes the focus when it appears. */
export const FocusedFieldContext = createContext<string | undefined>(undefined);

type TextFact = keyof (typeof ENGLISH_STRINGS)['deals']['placeholders'];

interface FactFieldProps {
  name: TextFact;
  kind: keyof typeof INPUT_PROPS_BY_KIND;
  unit?: string;
}

export function FactField({name, kind, unit}: FactFieldProps): ReactElement {
  const {t} = useTranslation('deals');
  const isFocused = useContext(FocusedFieldContext) === name;
  const {length} = useWatch<FactsFormValues, TextFact>({name}).trim();
  return (
    <FormTextField<FactsFormValues>
      {...INPUT_PROPS_BY_KIND[kind]}
      name={name}
      label={t(`fields.${name}`)}
      placeholder={t(`placeholders.${name}`)}
      // The rubric scores a written answer by its length.
      helpText={kind === 'answer' && length > 0 ? t('characterCount', {count: length}) : undefined}
      autoFocus={isFocused}
      trailing={
        unit ? (
          <AppText variant="caption" color="secondary">
            {unit}
          </AppText>
        ) : null
      }
    />
  );
}
