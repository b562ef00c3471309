import range from 'lodash-es/range';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';

import {AppText, FieldFrame} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

export const CODE_LENGTH = 6;

interface CodeFieldProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** Six boxes over one transparent input, so that autofill and paste fill them all. */
export function CodeField({code, error, onChange}: CodeFieldProps): ReactElement {
  const {t} = useTranslation('auth');
  const {tw} = useTheme();
  return (
    <FieldFrame error={error}>
      <View style={tw`flex-row gap-2`}>
        {range(CODE_LENGTH).map(index => (
          <View
            key={index}
            aria-hidden
            style={[
              tw`h-15 flex-1 items-center justify-center rounded-[14px] border-[1.5px] border-border bg-surface`,
              index === code.length && tw`border-primary`,
              error !== undefined && tw`border-danger`,
            ]}>
            <AppText variant="heading">{code[index]}</AppText>
          </View>
        ))}
        <TextInput
          aria-label={t('code.label')}
          autoFocus
          autoComplete="one-time-code"
          caretHidden
          inputMode="numeric"
          value={code}
          onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          // iOS sends no touches to a view with an opacity of 0.01 or less.
          style={tw`absolute inset-0 text-transparent opacity-2`}
        />
      </View>
    </FieldFrame>
  );
}
