import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useKeyboardState} from 'react-native-keyboard-controller';

import {applyFormError} from '@core/api/formErrors';
import {
  useSendPassNoteMutation,
  type ApplicationDetail,
  type PassNoteCreate,
  type UserProfile,
} from '@core/api/generated';
import {describeCompany} from '@core/applications/cardText';
import {Hint} from '@core/hints/Hint';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {useToast} from '@core/toasts/useToast';
import {
  Button,
  Callout,
  Card,
  FormError,
  FormTextField,
  Screen,
  ScrollContent,
} from '@shared/components';
import {useDiscardGuard} from '@shared/hooks/useDiscardGuard';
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
  const {showToast} = useToast();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const [sendPassNote] = useSendPassNoteMutation();
  const form = useForm<PassNoteCreate>({defaultValues: {text: composeNote(application, user)}});
  const {errors, isDirty, isSubmitting} = form.formState;
  const markSaved = useDiscardGuard(isDirty);

  async function submitNote(passNoteCreate: PassNoteCreate): Promise<void> {
    const {error} = await sendPassNote({applicationId: application.id, passNoteCreate});
    if (error) {
      applyFormError(form, error);
      return;
    }
    markSaved();
    showToast(t('note.sent'));
    navigation.goBack();
  }

  const footer = (
    <>
      <FormError message={errors.root?.message} />
      <Hint id="passNote" title={t('hints.passNote.title')} body={t('hints.passNote.body')}>
        <Button
          icon="send"
          label={t('note.send')}
          isLoading={isSubmitting}
          onPress={form.handleSubmit(submitNote)}
        />
      </Hint>
    </>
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
