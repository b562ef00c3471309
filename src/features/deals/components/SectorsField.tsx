import union from 'lodash-es/union';
import xor from 'lodash-es/xor';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FieldFrame, IconButton, TextField} from '@shared/components';
import {LIMITS} from '@shared/constants/limits.config';
import {useTheme} from '@shared/hooks/useTheme';

import {useFactChoices} from '../hooks/useFactChoices';
import type {FundProfileValues} from '../hooks/useFundProfileForm';
import {addSector} from '../services/sectors';
import {ChipGroup} from './ChipGroup';

/** The common sectors, plus any that the fund types: imported deals have their own. */
export function SectorsField(): ReactElement {
  const {t} = useTranslation('deals');
  const {tw} = useTheme();
  const {field, fieldState} = useController<FundProfileValues, 'sectors'>({name: 'sectors'});
  const commonSectors = useFactChoices().sector.map(({value}) => value);
  const {field: typedField} = useController<FundProfileValues, 'typedSector'>({
    name: 'typedSector',
  });

  function addTypedSector(): void {
    field.onChange(addSector(field.value, typedField.value));
    typedField.onChange('');
  }

  return (
    <FieldFrame label={t('profile.sectors')} error={fieldState.error?.message}>
      <ChipGroup
        choices={union(commonSectors, field.value).map(value => ({value, label: value}))}
        selectedValues={field.value}
        onToggle={sector => field.onChange(xor(field.value, [sector]))}
      />
      <TextField
        isLabelHidden
        label={t('profile.otherSector')}
        placeholder={t('profile.otherSector')}
        value={typedField.value}
        maxLength={LIMITS.nameLength}
        enterKeyHint="done"
        onChangeText={typedField.onChange}
        onBlur={addTypedSector}
        trailing={
          <IconButton
            icon="plus"
            label={t('profile.addSector')}
            variant="plain"
            disabled={!typedField.value.trim()}
            onPress={addTypedSector}
            style={tw`-mr-3`}
          />
        }
        style={tw`mt-1.5`}
      />
    </FieldFrame>
  );
}
