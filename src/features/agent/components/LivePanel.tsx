import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {storeRun} from '@core/agent/agentApi';
import {useCancelAgentRunMutation, type AgentRun} from '@core/api/generated';
import {useAppDispatch} from '@core/store/hooks';
import {useToast} from '@core/toasts/useToast';
import {AppText, Button, Card, Icon} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {ThreadProgress} from './ThreadProgress';

interface LivePanelProps {
  run: AgentRun;
}

export function LivePanel({run}: LivePanelProps): ReactElement {
  const {t} = useTranslation('agent');
  const {colors, tw} = useTheme();
  const dispatch = useAppDispatch();
  const {showError} = useToast();
  const [cancelRun, {isLoading}] = useCancelAgentRunMutation();
  const count = run.threads.length;
  const preparationText = t(run.prompt ? 'run.planning' : 'run.transcribing');

  function stopRun(): void {
    cancelRun({runId: run.id})
      .unwrap()
      .then(stoppedRun => dispatch(storeRun(stoppedRun)), showError);
  }

  return (
    <Card style={tw`overflow-hidden p-0`}>
      <View style={tw`flex-row items-center gap-2 bg-primary-tint pl-4`}>
        {count > 0 ? (
          <Icon name="sparkles" size={18} color="primary" />
        ) : (
          <ActivityIndicator color={colors.primary} />
        )}
        <AppText aria-live="polite" weight="semibold" color="primary" style={tw`flex-1`}>
          {count > 0 ? t('run.working', {count}) : preparationText}
        </AppText>
        <Button
          isCompact
          variant="plain"
          label={t('run.stop')}
          disabled={isLoading}
          onPress={stopRun}
        />
      </View>
      {run.threads.map((thread, index) => (
        <View key={thread.id} style={tw.style('mx-4', index > 0 && 'border-t border-border')}>
          <ThreadProgress thread={thread} />
        </View>
      ))}
    </Card>
  );
}
