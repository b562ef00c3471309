import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useToast} from '@core/toasts/useToast';
import {AppText, Button} from '@shared/components';
import {useCurrentTime} from '@shared/hooks/useCurrentTime';
import {useTheme} from '@shared/hooks/useTheme';
import {formatDuration} from '@shared/utils/dates';

import {useSignIn} from '../hooks/useSignIn';

const RESEND_DELAY_SEC = 30;

interface ResendButtonProps {
  email: string;
}

export function ResendButton({email}: ResendButtonProps): ReactElement {
  const {t} = useTranslation('auth');
  const {tw} = useTheme();
  const {sendCode} = useSignIn();
  const {showToast, showError} = useToast();
  const currentTime = useCurrentTime(1000);
  const [sentAt, setSentAt] = useState(currentTime);
  const remainingSec = RESEND_DELAY_SEC - Math.round((currentTime - sentAt) / 1000);

  function resendCode(): void {
    setSentAt(currentTime);
    sendCode(email).then(() => showToast(t('code.resent')), showError);
  }

  if (remainingSec > 0) {
    return (
      <AppText isTabular color="secondary" style={tw`py-3.5 text-center`}>
        {t('code.resendCountdown', {time: formatDuration(remainingSec)})}
      </AppText>
    );
  }
  return <Button variant="plain" label={t('code.resend')} onPress={resendCode} />;
}
