import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getErrorMessage} from '@core/api/errors';
import {useGetAiSummaryStatusQuery, useRequestAiSummaryMutation} from '@core/api/generated';
import {selectIsOffline} from '@core/connection/connectionSlice';
import {useAiConsent} from '@core/consent/useAiConsent';
import {useAppSelector} from '@core/store/hooks';
import {useToast} from '@core/toasts/useToast';
import {Button, Callout} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

interface AiSummaryButtonProps {
  applicationId: string;
}

/** Renders nothing unless the server has a model that can write the summary. */
export function AiSummaryButton({applicationId}: AiSummaryButtonProps): ReactElement | null {
  const {t} = useTranslation('agent');
  const {tw} = useTheme();
  const {showError} = useToast();
  const isOffline = useAppSelector(selectIsOffline);
  const {hasConsent, requestConsent} = useAiConsent();
  const {currentData: status} = useGetAiSummaryStatusQuery({applicationId});
  const [requestSummary, {isLoading}] = useRequestAiSummaryMutation();
  if (!status?.isAvailable) {
    return null;
  }

  async function writeSummary(): Promise<void> {
    if (await requestConsent()) {
      await requestSummary({applicationId}).unwrap().catch(showError);
    }
  }

  const isWriting = isLoading || status.isPending;
  return (
    <View style={tw`gap-2`}>
      {status.errorCode && !isWriting ? (
        <Callout tone="danger" message={getErrorMessage({status: null, code: status.errorCode})} />
      ) : null}
      <Button
        isCompact
        variant={hasConsent ? 'tinted' : 'secondary'}
        icon={hasConsent ? 'sparkles' : 'lock'}
        label={t(isWriting ? 'summary.writing' : 'summary.write')}
        isLoading={isWriting}
        disabled={isOffline}
        onPress={writeSummary}
        style={!hasConsent && tw`opacity-60`}
      />
    </View>
  );
}
