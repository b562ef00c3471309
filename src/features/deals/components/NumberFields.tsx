import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useTheme} from '@shared/hooks/useTheme';

import type {FactsFormValues} from '../services/factsForm';
import {ChoiceField} from './ChoiceField';
import {FactField} from './FactField';
import {MetricFields} from './MetricFields';
import {SelectField} from './SelectField';

export function NumberFields(): ReactElement {
  const {t} = useTranslation('deals');
  const {tw} = useTheme();
  const currency = useWatch<FactsFormValues, 'currency'>({name: 'currency'});
  return (
    <>
      <ChoiceField name="round" />
      <SelectField name="currency" isRequired />
      <View style={tw`flex-row gap-3`}>
        <FactField isHalfWidth name="askAmount" kind="amount" unit={currency} />
        <FactField isHalfWidth name="roundSize" kind="amount" unit={currency} />
      </View>
      <View style={tw`flex-row gap-3`}>
        <FactField isHalfWidth name="monthlyRevenue" kind="amount" unit={currency} />
        <FactField
          isHalfWidth
          name="monthlyGrowthPercent"
          kind="amount"
          unit={t('units.monthlyGrowthPercent')}
        />
      </View>
      <View style={tw`flex-row gap-3`}>
        <FactField isHalfWidth name="customerCount" kind="count" />
        <FactField isHalfWidth name="runwayMonths" kind="count" unit={t('units.runwayMonths')} />
      </View>
      <FactField name="useOfFunds" kind="answer" />
      <MetricFields />
    </>
  );
}
