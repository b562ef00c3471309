import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';

import {HoldToRecordButton} from '@core/audio/HoldToRecordButton';
import {useAiConsent} from '@core/consent/useAiConsent';
import {Hint} from '@core/hints/Hint';
import {AppText, Button, Callout, Icon, IconButton} from '@shared/components';
import {ComposerInput} from '@shared/components/ComposerInput';
import {LIMITS} from '@shared/constants/limits.config';
import {useTheme} from '@shared/hooks/useTheme';

import {useConversation} from '../hooks/useConversation';

function ComposerStatus(): ReactElement | null {
  const {t} = useTranslation(['agent', 'common']);
  const {tw} = useTheme();
  const {hasConsent, requestConsent} = useAiConsent();
  const {isEnabled, correctedRunId, cancelCorrection} = useConversation();
  const statuses = [
    {
      isShown: !hasConsent,
      icon: 'lock',
      message: t('composer.consentOff'),
      action: {label: t('composer.turnOn'), onPress: requestConsent},
    },
    {isShown: !isEnabled, icon: 'wifi-off', message: t('composer.offline'), action: null},
    {
      isShown: correctedRunId !== undefined,
      icon: 'pencil',
      message: t('composer.correcting'),
      action: {label: t('common:actions.cancel'), onPress: cancelCorrection},
    },
  ] as const;
  const status = statuses.find(({isShown}) => isShown);
  if (!status) {
    return null;
  }
  return (
    <View style={tw`flex-row items-center gap-2 pl-1`}>
      <Icon name={status.icon} size={16} color="secondary" />
      <AppText variant="caption" color="secondary" style={tw`flex-1`}>
        {status.message}
      </AppText>
      {status.action && <Button isCompact variant="tinted" {...status.action} />}
    </View>
  );
}

function InputRow(): ReactElement {
  const {t} = useTranslation('agent');
  const {tw} = useTheme();
  const {isEnabled, canSend, draftText, correctedRunId, setDraftText, sendDraft, sendPrompt} =
    useConversation();

  function submitDraft(): void {
    // The answer needs the space that the keyboard takes.
    Keyboard.dismiss();
    sendDraft();
  }

  return (
    <View style={tw`flex-row items-end gap-2`}>
      <View style={tw.style('flex-1 flex-row', !isEnabled && 'opacity-40')}>
        <ComposerInput
          key={correctedRunId}
          autoFocus={correctedRunId !== undefined}
          label={t('composer.label')}
          editable={isEnabled}
          aria-disabled={!isEnabled}
          value={draftText}
          onChangeText={setDraftText}
        />
      </View>
      {draftText.trim() || correctedRunId ? (
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t('composer.send')}
          disabled={!canSend || !draftText.trim() || draftText.length > LIMITS.textLength}
          onPress={submitDraft}
        />
      ) : (
        <HoldToRecordButton
          disabled={!canSend}
          onRecorded={({file}) => sendPrompt({voiceFile: file})}
        />
      )}
    </View>
  );
}

export function PromptComposer(): ReactElement {
  const {t} = useTranslation(['agent', 'common']);
  const {hasConsent} = useAiConsent();
  const {draftText} = useConversation();
  const limit = LIMITS.textLength;
  return (
    <>
      <ComposerStatus />
      {draftText.length > limit && (
        <Callout tone="danger" message={t('common:validation.maxLength', {limit})} />
      )}
      {hasConsent ? (
        <Hint id="agent" title={t('hints.agent.title')} body={t('hints.agent.body')}>
          <InputRow />
        </Hint>
      ) : (
        <InputRow />
      )}
    </>
  );
}
