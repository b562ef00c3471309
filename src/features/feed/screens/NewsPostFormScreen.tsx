import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useCreateNewsPostMutation} from '@core/api/generated';
import {useFormSubmission} from '@core/api/useFormSubmission';
import {Hint} from '@core/hints/Hint';
import {Callout, FormTextField, Screen, ScrollContent, SubmitBar} from '@shared/components';
import {FORM_RULES} from '@shared/utils/formRules';
import {createId} from '@shared/utils/ids';

const EMPTY_POST = {title: '', text: '', linkUrl: ''};

export function NewsPostFormScreen(): ReactElement {
  const {t} = useTranslation('feed');
  const [createPost] = useCreateNewsPostMutation();
  const [id] = useState(createId);
  const form = useForm({defaultValues: EMPTY_POST});

  const submitForm = useFormSubmission(form, async ({title, text, linkUrl}) => {
    await createPost({newsPostCreate: {id, title, text, linkUrl: linkUrl.trim() || null}}).unwrap();
    return t('news.posted');
  });

  return (
    <Screen
      header="close"
      title={t('news.formTitle')}
      footer={<SubmitBar control={form.control} label={t('news.post')} onSubmit={submitForm} />}>
      <ScrollContent>
        <Hint id="newsPost" title={t('hints.newsPost.title')} body={t('hints.newsPost.body')}>
          <FormTextField
            control={form.control}
            name="title"
            rules={{...FORM_RULES.required, ...FORM_RULES.name}}
            label={t('news.title')}
          />
        </Hint>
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
