import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {getErrorMessage, toApiError} from '@core/api/errors';
import {applyFormError} from '@core/api/formErrors';
import {Button, FormTextField, IconButton, SubmitBar} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {EMAIL_INPUT_PROPS, FORM_RULES} from '@shared/utils/formRules';

import {useSignIn} from '../hooks/useSignIn';

const FIELD_BY_ERROR_CODE: Record<string, 'email' | 'password'> = {
  unknown_email: 'email',
  wrong_password: 'password',
};

interface SignInFormProps {
  onCodeSent: (email: string) => void;
}

export function SignInForm({onCodeSent}: SignInFormProps): ReactElement {
  const {t} = useTranslation('auth');
  const {tw} = useTheme();
  const {sendCode, signInWithPassword} = useSignIn();
  const [usesPassword, setUsesPassword] = useState(false);
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const form = useForm({defaultValues: {email: '', password: ''}, shouldUnregister: true});

  const submitForm = form.handleSubmit(async values => {
    const email = values.email.trim();
    try {
      if (usesPassword) {
        await signInWithPassword(email, values.password);
      } else {
        await sendCode(email);
        onCodeSent(email);
      }
    } catch (error) {
      const field = FIELD_BY_ERROR_CODE[toApiError(error).code];
      if (field) {
        form.setError(field, {message: getErrorMessage(error)});
      } else {
        applyFormError(form, error);
      }
    }
  });

  return (
    <>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        rules={{...FORM_RULES.required, ...FORM_RULES.email}}
        label={t('email')}
        icon="mail"
        placeholder={t('emailPlaceholder')}
        enterKeyHint={usesPassword ? 'next' : 'send'}
        onSubmitEditing={usesPassword ? () => form.setFocus('password') : submitForm}
      />
      {usesPassword && (
        <FormTextField
          control={form.control}
          name="password"
          rules={FORM_RULES.required}
          label={t('password')}
          icon="lock"
          autoCapitalize="none"
          autoComplete="current-password"
          secureTextEntry={!isPasswordShown}
          enterKeyHint="done"
          onSubmitEditing={submitForm}
          trailing={
            <IconButton
              icon={isPasswordShown ? 'eye-off' : 'eye'}
              label={t(isPasswordShown ? 'hidePassword' : 'showPassword')}
              variant="plain"
              color="secondary"
              onPress={() => setIsPasswordShown(!isPasswordShown)}
              style={tw`-mr-3`}
            />
          }
        />
      )}
      <SubmitBar
        control={form.control}
        label={t(usesPassword ? 'signIn' : 'sendCode')}
        onSubmit={submitForm}
      />
      <Button
        variant="plain"
        label={t(usesPassword ? 'useCode' : 'usePassword')}
        onPress={() => setUsesPassword(!usesPassword)}
      />
    </>
  );
}
