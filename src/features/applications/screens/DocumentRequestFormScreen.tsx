import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Hint} from '@core/hints/Hint';
import {Callout, Chip, FormTextField, Screen, ScrollContent, SubmitBar} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import type {ScreenProps} from '@shared/types/routes';
import {FORM_RULES} from '@shared/utils/formRules';

import {DueDateField} from '../components/DueDateField';
import {useDocumentRequestForm} from '../hooks/useDocumentRequestForm';

export function DocumentRequestFormScreen({
  route,
}: ScreenProps<'DocumentRequestForm'>): ReactElement {
  const {t} = useTranslation('applications');
  const {tw} = useTheme();
  const {form, submitForm} = useDocumentRequestForm(route.params);
  const selectedName = form.watch('name');

  const footer = (
    <SubmitBar control={form.control} label={t('requestForm.send')} onSubmit={submitForm} />
  );

  return (
    <Screen header="close" title={t('documents.request')} footer={footer}>
      <ScrollContent>
        <FormTextField
          control={form.control}
          name="name"
          rules={{...FORM_RULES.required, ...FORM_RULES.name}}
          label={t('requestForm.name')}
          placeholder={t('requestForm.namePlaceholder')}
        />
        <Hint
          id="documentRequest"
          title={t('hints.documentRequest.title')}
          body={t('hints.documentRequest.body')}
          style={tw`flex-row flex-wrap gap-2`}>
          {t('requestForm.commonNames', {returnObjects: true}).map(name => (
            <Chip
              key={name}
              label={name}
              isSelected={name === selectedName}
              onPress={() => form.setValue('name', name, {shouldDirty: true, shouldValidate: true})}
            />
          ))}
        </Hint>
        <FormTextField
          multiline
          control={form.control}
          name="note"
          rules={FORM_RULES.longText}
          label={t('requestForm.note')}
          placeholder={t('requestForm.notePlaceholder')}
          style={tw`my-2`}
        />
        <Controller
          control={form.control}
          name="dueDate"
          render={({field, fieldState}) => (
            <DueDateField
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <View style={tw`mt-2`}>
          <Callout icon="mail" message={t('requestForm.explanation')} />
        </View>
      </ScrollContent>
    </Screen>
  );
}
