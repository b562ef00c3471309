import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {isRunActive} from '@core/agent/agentApi';
import {getErrorMessage} from '@core/api/errors';
import type {AgentRun} from '@core/api/generated';
import {Button} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {useConversation} from '../hooks/useConversation';
import {ActionCard} from './ActionCard';
import {AnswerCard} from './AnswerCard';
import {InterruptionCard} from './InterruptionCard';
import {LivePanel} from './LivePanel';
import {PromptBubble} from './PromptBubble';
import {PromptChip} from './PromptChip';

interface RunViewProps {
  run: AgentRun;
  isLatest: boolean;
}

function RunOutcome({run}: Pick<RunViewProps, 'run'>): ReactElement {
  const {t} = useTranslation(['agent', 'common']);
  const {canSend, sendPrompt} = useConversation();
  if (isRunActive(run)) {
    return <LivePanel run={run} />;
  }
  if (run.state === 'done') {
    return <AnswerCard run={run} />;
  }
  const isFailure = run.state === 'failed';
  return (
    <InterruptionCard
      isFailure={isFailure}
      title={t(isFailure ? 'run.failed' : 'run.stopped')}
      message={
        run.errorCode ? getErrorMessage({status: null, code: run.errorCode}) : t('run.unchanged')
      }>
      {run.prompt !== '' && (
        <Button
          isCompact
          variant="tinted"
          icon="rotate-cw"
          label={t('common:actions.retry')}
          disabled={!canSend}
          onPress={() => sendPrompt({prompt: run.prompt, replacesRunId: run.id})}
        />
      )}
    </InterruptionCard>
  );
}

export function RunView({run, isLatest}: RunViewProps): ReactElement {
  const {t} = useTranslation('agent');
  const {tw} = useTheme();
  const {isEnabled, startCorrection} = useConversation();
  const suggestions = isLatest ? run.suggestions : [];
  const isCorrectable = isLatest && run.prompt !== '' && (run.isVoice || suggestions.length > 0);
  return (
    <View style={tw`gap-3 pb-4`}>
      <PromptBubble prompt={run.prompt} isVoice={run.isVoice} />
      {isCorrectable && (
        <Button
          isCompact
          variant="plain"
          icon="pencil"
          label={t(run.isVoice ? 'run.correctTranscript' : 'run.editPrompt')}
          disabled={!isEnabled}
          onPress={() => startCorrection(run)}
          style={tw`-my-3 self-end px-1`}
        />
      )}
      <RunOutcome run={run} />
      {run.actions.map(action => (
        <ActionCard key={action.id} action={action} />
      ))}
      {suggestions.length > 0 && (
        <View style={tw`items-start gap-2`}>
          {suggestions.map(prompt => (
            <PromptChip key={prompt} icon="corner-down-right" prompt={prompt} />
          ))}
        </View>
      )}
    </View>
  );
}
