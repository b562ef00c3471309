import type {ReactElement} from 'react';
import {useFieldArray, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, FieldFrame, FormTextField, IconButton} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import type {FactsFormValues} from '../services/factsForm';

export function MetricFields(): ReactElement {
  const {t} = useTranslation('deals');
  const {tw} = useTheme();
  const {fields, append, remove} = useFieldArray<FactsFormValues, 'metrics'>({name: 'metrics'});
  const {errors} = useFormState<FactsFormValues>();
  return (
    <>
      {fields.map(({id}, index) => (
        <View key={id} style={tw`flex-row gap-2`}>
          <FormTextField<FactsFormValues>
            name={`metrics.${index}.label`}
            label={t('metrics.label')}
            placeholder={t('metrics.labelPlaceholder')}
            style={tw`flex-1`}
          />
          <FormTextField<FactsFormValues>
            name={`metrics.${index}.value`}
            label={t('metrics.value')}
            placeholder={t('metrics.valuePlaceholder')}
            style={tw`w-26`}
          />
          <IconButton
            icon="trash-2"
            label={t('metrics.remove', {number: index + 1})}
            variant="plain"
            color="secondary"
            onPress={() => remove(index)}
            style={tw`-mx-1.5 mt-7`}
          />
        </View>
      ))}
      <FieldFrame error={errors.metrics?.message}>
        <Button
          isCompact
          variant="tinted"
          icon="plus"
          label={t('metrics.add')}
          onPress={() => append({label: '', value: ''})}
        />
      </FieldFrame>
    </>
  );
}
