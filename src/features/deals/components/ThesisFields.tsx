import xor from 'lodash-es/xor';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Card, FieldFrame, FormTextField} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {useFactChoices} from '../hooks/useFactChoices';
import type {FundProfileValues} from '../hooks/useFundProfileForm';
import {ChipGroup} from './ChipGroup';
import {CountriesField} from './CountriesField';
import {INPUT_PROPS_BY_KIND} from './FactField';
import {FieldPair} from './FieldPair';
import {SectorsField} from './SectorsField';
import {SelectField} from './SelectField';

const CHEQUE_BOUNDS = ['minCheque', 'maxCheque'] as const;

export function ThesisFields(): ReactElement {
  const {t} = useTranslation('deals');
  const {tw} = useTheme();
  const choices = useFactChoices();
  const {field: rounds} = useController<FundProfileValues, 'rounds'>({name: 'rounds'});
  return (
    <>
      <Card>
        <SectorsField />
      </Card>
      <Card style={tw`gap-4`}>
        <FieldFrame label={t('profile.rounds')}>
          <ChipGroup
            choices={choices.round}
            selectedValues={rounds.value}
            onToggle={round => rounds.onChange(xor(rounds.value, [round]))}
          />
        </FieldFrame>
        <CountriesField />
      </Card>
      <Card style={tw`gap-3`}>
        <FieldPair>
          {CHEQUE_BOUNDS.map(name => (
            <FormTextField<FundProfileValues>
              key={name}
              {...INPUT_PROPS_BY_KIND.amount}
              name={name}
              label={t(`profile.${name}`)}
              placeholder={t('profile.anyAmount')}
            />
          ))}
        </FieldPair>
        <SelectField name="currency" isRequired />
      </Card>
    </>
  );
}
