import union from 'lodash-es/union';
import unionBy from 'lodash-es/unionBy';
import xor from 'lodash-es/xor';
import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {IconButton, TextField} from '@shared/components';
import {LIMITS} from '@shared/constants/limits.config';
import {useTheme} from '@shared/hooks/useTheme';

import {useFactChoices} from '../hooks/useFactChoices';
import type {FundProfileValues} from '../hooks/useFundProfileForm';
import {ChipGroup} from './ChipGroup';
import {FieldFrame} from './FieldFrame';

/** The common sectors, plus any that the fund types: imported deals have their own. */
export function SectorsField(): ReactElement {
  const {t} = useTranslation('deals');
  const {tw} = useTheme();
  const {field, fieldState} = useController<FundProfileValues, 'sectors'>({name: 'sectors'});
  const commonSectors = useFactChoices().sector.map(({value}) => value);
  const [typedText, setTypedText] = useState('');
  const typedSector = typedText.trim();

  function addTypedSector(): void {
    if (typedSector) {
      field.onChange(unionBy(field.value, [typedSector], sector => sector.toLowerCase()));
    }
    setTypedText('');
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
        value={typedText}
        maxLength={LIMITS.nameLength}
        enterKeyHint="done"
        onChangeText={setTypedText}
        onBlur={addTypedSector}
        trailing={
          <IconButton
            icon="plus"
            label={t('profile.addSector')}
            variant="plain"
            disabled={!typedSector}
            onPress={addTypedSector}
            style={tw`-mr-3`}
          />
        }
        style={tw`mt-1.5`}
      />
    </FieldFrame>
  );
}
