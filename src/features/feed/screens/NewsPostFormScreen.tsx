import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {applyFormError} from '@core/api/formErrors';
import {useCreateNewsPostMutation} from '@core/api/generated';
import {useToast} from '@core/toasts/useToast';
import {Button, Callout, FormTextField, Screen, ScrollContent} from '@shared/components';
import {useDiscardGuard} from '@shared/hooks/useDiscardGuard';
import type {ScreenProps} from '@shared/types/routes';
import {FORM_RULES} from '@shared/utils/formRules';
import {createId} from '@shared/utils/ids';

const EMPTY_POST = {title: '', text: '', linkUrl: ''};

export function NewsPostFormScreen({navigation}: ScreenProps<'NewsPostForm'>): ReactElement {
  const {t} = useTranslation('feed');
  const {showToast} = useToast();
  const [createPost] = useCreateNewsPostMutation();
  const [id] = useState(createId);
  const form = useForm({defaultValues: EMPTY_POST});
  const {errors, isDirty, isSubmitting} = form.formState;
  const markSaved = useDiscardGuard(isDirty);

  async function submitPost({title, text, linkUrl}: typeof EMPTY_POST): Promise<void> {
    try {
      await createPost({
        newsPostCreate: {id, title, text, linkUrl: linkUrl.trim() || null},
      }).unwrap();
      markSaved();
      showToast(t('news.posted'));
      navigation.goBack();
    } catch (error) {
      applyFormError(form, error);
    }
  }

  return (
    <Screen
      header="close"
      title={t('news.formTitle')}
      footer={
        <Button
          label={t('news.post')}
          isLoading={isSubmitting}
          onPress={form.handleSubmit(submitPost)}
        />
      }>
      <ScrollContent>
        {errors.root?.message ? <Callout tone="danger" message={errors.root.message} /> : null}
        <FormTextField
          control={form.control}
          name="title"
          rules={{...FORM_RULES.required, ...FORM_RULES.name}}
          label={t('news.title')}
        />
        <FormTextField
          control={form.control}
          name="text"
          rules={{...FORM_RULES.required, ...FORM_RULES.longText}}
          label={t('news.text')}
          multiline
        />
        <FormTextField
          control={form.control}
          name="linkUrl"
          label={t('news.link')}
          placeholder={t('news.linkPlaceholder')}
          icon="link"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Callout icon="users" message={t('news.audience')} />
      </ScrollContent>
    </Screen>
  );
}
