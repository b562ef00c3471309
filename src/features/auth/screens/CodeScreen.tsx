import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorMessage, isRefusal} from '@core/api/errors';
import {Hint} from '@core/hints/Hint';
import {HintProvider} from '@core/hints/HintProvider';
import {AppText, Button, IconTile, Screen, ScrollContent} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import type {ScreenProps} from '@shared/types/routes';

import {CODE_LENGTH, CodeField} from '../components/CodeField';
import {ResendButton} from '../components/ResendButton';
import {useSignIn} from '../hooks/useSignIn';

export function CodeScreen({route}: ScreenProps<'SignInCode'>): ReactElement {
  const {email} = route.params;
  const {t} = useTranslation('auth');
  const {tw} = useTheme();
  const {signInWithCode} = useSignIn();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitCode(completeCode: string): Promise<void> {
    setIsSubmitting(true);
    try {
      await signInWithCode(email, completeCode);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      setCode(isRefusal(error) ? '' : completeCode);
      setIsSubmitting(false);
    }
  }

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === CODE_LENGTH && !isSubmitting) {
      submitCode(nextCode);
    }
  }

  return (
    <HintProvider>
      <Screen>
        <ScrollContent>
          <IconTile icon="mail-check" size={56} />
          <AppText role="heading" variant="title">
            {t('code.title')}
          </AppText>
          <AppText color="secondary" style={tw`-mt-1 mb-2`}>
            {t('code.introduction', {email})}
          </AppText>
          <CodeField code={code} error={errorMessage} onChange={changeCode} />
          <Button
            label={t('signIn')}
            isLoading={isSubmitting}
            disabled={code.length < CODE_LENGTH}
            onPress={() => submitCode(code)}
          />
          <Hint
            id="signInCode"
            title={t('hints.signInCode.title')}
            body={t('hints.signInCode.body')}
            side="below">
            <ResendButton email={email} />
          </Hint>
        </ScrollContent>
      </Screen>
    </HintProvider>
  );
}
