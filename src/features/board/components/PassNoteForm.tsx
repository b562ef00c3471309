import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useKeyboardState} from 'react-native-keyboard-controller';

import {
  useSendPassNoteMutation,
  type ApplicationDetail,
  type PassNoteCreate,
  type UserProfile,
} from '@core/api/generated';
import {useFormSubmission} from '@core/api/useFormSubmission';
import {describeCompany} from '@core/applications/cardText';
import {Hint} from '@core/hints/Hint';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {Callout, Card, FormTextField, Screen, ScrollContent, SubmitBar} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {i18n} from '@shared/i18n';
import {FORM_RULES} from '@shared/utils/formRules';

import {CompanyRow} from './CompanyRow';

function composeNote({name, contactName}: ApplicationDetail, sender: UserProfile): string {
  return i18n.t('board:note.template', {
    recipientName: contactName ?? i18n.t('board:note.team', {name}),
    startupName: name,
    senderName: sender.name,
    fundName: sender.tenantName ?? '',
  });
}

interface PassNoteFormProps {
  application: ApplicationDetail;
}

export function PassNoteForm({application}: PassNoteFormProps): ReactElement {
  const {t} = useTranslation('board');
  const {tw} = useTheme();
  const user = useCurrentUser();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const [sendPassNote] = useSendPassNoteMutation();
  const form = useForm<PassNoteCreate>({defaultValues: {text: composeNote(application, user)}});
  const submitNote = useFormSubmission(form, async passNoteCreate => {
    await sendPassNote({applicationId: application.id, passNoteCreate}).unwrap();
    return t('note.sent');
  });

  const footer = (
    <Hint
      id="passNote"
      title={t('hints.passNote.title')}
      body={t('hints.passNote.body')}
      style={tw`gap-2`}>
      <SubmitBar control={form.control} label={t('note.send')} onSubmit={submitNote} />
    </Hint>
  );
  return (
    <Screen header="close" title={t('note.title')} footer={footer}>
      <ScrollContent>
        {!isKeyboardVisible && (
          <Card style={tw`p-3`}>
            <CompanyRow card={application} subtitle={describeCompany(application)} />
          </Card>
        )}
        <FormTextField
          multiline
          control={form.control}
          name="text"
          rules={{...FORM_RULES.required, ...FORM_RULES.longText}}
          label={t('note.label')}
          // The default height fits above the keyboard; without it, the whole note is in view.
          inputStyle={!isKeyboardVisible && tw`max-h-88 min-h-88`}
        />
        <Callout message={t('note.explanation')} />
      </ScrollContent>
    </Screen>
  );
}
