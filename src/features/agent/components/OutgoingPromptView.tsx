import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getErrorMessage} from '@core/api/errors';
import {AppText, Button} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {useConversation} from '../hooks/useConversation';
import {InterruptionCard} from './InterruptionCard';
import {PromptBubble} from './PromptBubble';

/** A prompt that the server has not accepted yet. */
export function OutgoingPromptView(): ReactElement | null {
  const {t} = useTranslation(['agent', 'common']);
  const {tw} = useTheme();
  const {outgoing, isEnabled, sendPrompt, discardOutgoing} = useConversation();
  if (!outgoing) {
    return null;
  }
  return (
    <View style={tw`gap-2 pb-4`}>
      <PromptBubble prompt={outgoing.prompt} isVoice={outgoing.voiceFile !== undefined} />
      {outgoing.error ? (
        <InterruptionCard
          isFailure
          title={t('run.notSent')}
          message={getErrorMessage(outgoing.error)}>
          <Button
            isCompact
            variant="tinted"
            icon="rotate-cw"
            label={t('common:actions.retry')}
            disabled={!isEnabled}
            onPress={() => sendPrompt(outgoing)}
          />
          <Button
            isCompact
            variant="secondary"
            label={t('common:actions.discard')}
            onPress={discardOutgoing}
          />
        </InterruptionCard>
      ) : (
        <AppText variant="label" color="secondary" style={tw`text-right`}>
          {t('run.sending')}
        </AppText>
      )}
    </View>
  );
}
