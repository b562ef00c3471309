import xor from 'lodash-es/xor';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Chip, FieldFrame, OptionSheet} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';

import {getChoiceLabel, useFactChoices} from '../hooks/useFactChoices';
import type {FundProfileValues} from '../hooks/useFundProfileForm';
import {ChipGroup} from './ChipGroup';

export function CountriesField(): ReactElement {
  const {t} = useTranslation('deals');
  const {field} = useController<FundProfileValues, 'countries'>({name: 'countries'});
  const countries = useFactChoices().country;
  const {isOpen, onOpen, onClose} = useDisclosure();

  function toggleCountry(code: string): void {
    field.onChange(xor(field.value, [code]));
  }

  return (
    <FieldFrame label={t('profile.countries')}>
      <ChipGroup
        choices={field.value.map(value => ({value, label: getChoiceLabel(countries, value)}))}
        selectedValues={field.value}
        onToggle={toggleCountry}>
        <Chip icon="plus" label={t('profile.addCountry')} onPress={onOpen} />
      </ChipGroup>
      <OptionSheet
        title={t('profile.addCountry')}
        options={countries.filter(({value}) => !field.value.includes(value))}
        isOpen={isOpen}
        onClose={onClose}
        onSelect={toggleCountry}
      />
    </FieldFrame>
  );
}
