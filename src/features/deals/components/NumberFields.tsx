import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {FactsFormValues} from '../services/factsForm';
import {ChoiceField} from './ChoiceField';
import {FactField} from './FactField';
import {FieldPair} from './FieldPair';
import {MetricFields} from './MetricFields';
import {SelectField} from './SelectField';

export function NumberFields(): ReactElement {
  const {t} = useTranslation('deals');
  const currency = useWatch<FactsFormValues, 'currency'>({name: 'currency'});
  return (
    <>
      <ChoiceField name="round" />
      <SelectField name="currency" isRequired />
      <FieldPair>
        <FactField name="askAmount" kind="amount" unit={currency} />
        <FactField name="roundSize" kind="amount" unit={currency} />
      </FieldPair>
      <FieldPair>
        <FactField name="monthlyRevenue" kind="amount" unit={currency} />
        <FactField
          name="monthlyGrowthPercent"
          kind="amount"
          unit={t('units.monthlyGrowthPercent')}
        />
      </FieldPair>
      <FieldPair>
        <FactField name="customerCount" kind="count" />
        <FactField name="runwayMonths" kind="count" unit={t('units.runwayMonths')} />
      </FieldPair>
      <FactField name="useOfFunds" kind="answer" />
      <MetricFields />
    </>
  );
}
