import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {applyFormError} from '@core/api/formErrors';
import {useCreateApiKeyMutation} from '@core/api/generated';
import {useToast} from '@core/toasts/useToast';
import {AppText, Button, Callout, FormTextField, SubmitBar} from '@shared/components';
import {usePlatform} from '@shared/hooks/usePlatform';
import {useTheme} from '@shared/hooks/useTheme';
import {FORM_RULES} from '@shared/utils/formRules';

/** Asks for a key's name, then shows its secret until it is unmounted. */
export function ApiKeyCreator(): ReactElement {
  const {t} = useTranslation('team');
  const {tw} = useTheme();
  const {sharing} = usePlatform();
  const {showError} = useToast();
  const [createApiKey, {data: createdKey}] = useCreateApiKeyMutation();
  const form = useForm({defaultValues: {name: ''}});
  const submitForm = form.handleSubmit(apiKeyCreate =>
    createApiKey({apiKeyCreate})
      .unwrap()
      .catch(error => applyFormError(form, error)),
  );

  if (createdKey) {
    return (
      <>
        <Callout
          tone="warning"
          icon="key-round"
          title={t('apiKeys.created')}
          message={t('apiKeys.shownOnce')}
        />
        <AppText selectable weight="medium" style={tw`rounded-[14px] bg-muted p-4`}>
          {createdKey.secret}
        </AppText>
        <Button
          icon="copy"
          label={t('apiKeys.copy')}
          onPress={() => sharing.shareText(createdKey.secret).catch(showError)}
        />
      </>
    );
  }
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        rules={{...FORM_RULES.required, ...FORM_RULES.name}}
        label={t('apiKeys.name')}
        placeholder={t('apiKeys.namePlaceholder')}
        onSubmitEditing={submitForm}
      />
      <SubmitBar control={form.control} label={t('apiKeys.create')} onSubmit={submitForm} />
    </>
  );
}
