import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';

import type {TextFieldProps} from '@shared/components/TextField';
import {FONT_FAMILIES} from '@shared/constants/theme.config';

import {validateTitle} from '../services/meetingValidation';

interface TitleField {
  titleFieldProps: TextFieldProps;
  /** Returns whether `title` is valid; if not, it shows the error and focuses the field. */
  checkTitle: () => boolean;
}

export function useTitleField(title: string): TitleField {
  const {t} = useTranslation('calendar');
  const inputRef = useRef<Pick<TextInput, 'focus'> | null>(undefined);
  const [isChecked, setIsChecked] = useState(false);
  const error = validateTitle(title);

  function checkTitle(): boolean {
    setIsChecked(true);
    if (error) {
      inputRef.current?.focus();
    }
    return error === undefined;
  }

  return {
    checkTitle,
    titleFieldProps: {
      isLabelHidden: true,
      label: t('form.title'),
      placeholder: t('form.title'),
      enterKeyHint: 'done',
      inputStyle: {fontFamily: FONT_FAMILIES.semibold},
      value: title,
      error: isChecked ? error : undefined,
      inputRef: input => {
        inputRef.current = input;
      },
    },
  };
}
