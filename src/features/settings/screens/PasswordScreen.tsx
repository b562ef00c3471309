import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useSendPasswordCodeMutation} from '@core/api/generated';
import {Hint} from '@core/hints/Hint';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {useToast} from '@core/toasts/useToast';
import {AppText, Button, EmptyView, Screen, ScrollContent} from '@shared/components';

import {PasswordForm} from '../components/PasswordForm';

export function PasswordScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const {email, hasPassword} = useCurrentUser();
  const {showToast, showError} = useToast();
  const [sendPasswordCode, {isLoading}] = useSendPasswordCodeMutation();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const title = t(hasPassword ? 'password.change' : 'password.set');

  function requestCode(): void {
    sendPasswordCode()
      .unwrap()
      .then(() => setIsCodeSent(true), showError);
  }

  function requestAnotherCode(): void {
    sendPasswordCode()
      .unwrap()
      .then(() => showToast(t('password.resent')), showError);
  }

  if (!isCodeSent) {
    return (
      <Screen>
        <EmptyView
          icon="lock"
          tone="success"
          title={title}
          message={t('password.introduction', {email})}>
          <Hint id="password" title={t('hints.password.title')} body={t('hints.password.body')}>
            <Button label={t('password.sendCode')} isLoading={isLoading} onPress={requestCode} />
          </Hint>
        </EmptyView>
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <ScrollContent>
        <AppText color="secondary">{t('password.enterCode', {email})}</AppText>
        <PasswordForm />
        <Button
          variant="plain"
          label={t('password.resend')}
          isLoading={isLoading}
          onPress={requestAnotherCode}
        />
      </ScrollContent>
    </Screen>
  );
}
