import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import {Hint} from '@core/hints/Hint';
import {HintProvider} from '@core/hints/HintProvider';
import {AppText} from '@shared/components';
import {KEYBOARD_CLEARANCE} from '@shared/constants/theme.config';
import {useBottomInset} from '@shared/hooks/useBottomInset';
import {useTheme} from '@shared/hooks/useTheme';
import type {ScreenProps} from '@shared/types/routes';

import {BrandMark} from '../components/BrandMark';
import {SignInForm} from '../components/SignInForm';
import {WaveArtwork} from '../components/WaveArtwork';

export function SignInScreen({navigation}: ScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation('auth');
  const {tw} = useTheme();
  const paddingBottom = useBottomInset() + 8;
  return (
    <HintProvider>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`grow`}>
        <WaveArtwork />
        <View style={[tw`gap-3 px-6 pt-6`, {paddingBottom}]}>
          <Hint
            id="signIn"
            title={t('hints.signIn.title')}
            body={t('hints.signIn.body')}
            side="above">
            <BrandMark />
          </Hint>
          <AppText role="heading" variant="title" style={tw`mt-1`}>
            {t('headline')}
          </AppText>
          <AppText color="secondary" style={tw`-mt-1 mb-2`}>
            {t('introduction')}
          </AppText>
          <SignInForm onCodeSent={email => navigation.navigate('SignInCode', {email})} />
        </View>
      </KeyboardAwareScrollView>
    </HintProvider>
  );
}
