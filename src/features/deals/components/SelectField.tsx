import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText, FieldFrame, Icon, IconButton, OptionSheet, Touchable} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';
import {useTheme} from '@shared/hooks/useTheme';

import {getChoiceLabel, useFactChoices} from '../hooks/useFactChoices';

type SelectName = 'sector' | 'country' | 'currency';

interface SelectFieldProps {
  name: SelectName;
  isRequired?: boolean;
}

export function SelectField({name, isRequired = false}: SelectFieldProps): ReactElement {
  const {t} = useTranslation('deals');
  const {tw} = useTheme();
  const {field, fieldState} = useController<Record<SelectName, string>>({name});
  const {isOpen, onOpen, onClose} = useDisclosure();
  const choices = useFactChoices()[name];
  const label = t(`fields.${name}`);
  const text = field.value ? getChoiceLabel(choices, field.value) : t('choose');
  const canClear = field.value !== '' && !isRequired;

  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <View
        style={[
          tw`flex-row items-center rounded-[14px] border-[1.5px] border-border bg-surface`,
          fieldState.invalid && tw`border-danger`,
        ]}>
        <Touchable
          aria-label={`${label}: ${text}`}
          onPress={onOpen}
          style={tw`min-h-12 flex-1 flex-row items-center gap-2 px-3.5`}>
          <AppText
            color={field.value ? 'text' : 'secondary'}
            numberOfLines={1}
            style={tw`flex-1 text-[16px]`}>
            {text}
          </AppText>
          {!canClear && <Icon name="chevron-down" size={18} color="secondary" />}
        </Touchable>
        {canClear && (
          <IconButton
            icon="x"
            label={t('clearField', {label})}
            variant="plain"
            color="secondary"
            onPress={() => field.onChange('')}
          />
        )}
      </View>
      <OptionSheet
        title={label}
        options={choices}
        value={field.value}
        isOpen={isOpen}
        onClose={onClose}
        onSelect={field.onChange}
      />
    </FieldFrame>
  );
}
