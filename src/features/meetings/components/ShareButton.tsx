import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {RecordingDetail, TimedText} from '@core/api/generated';
import {useToast} from '@core/toasts/useToast';
import {ActionSheet, IconButton} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';
import {usePlatform} from '@shared/hooks/usePlatform';

import {formatSummaryText, formatTranscriptText} from '../services/recordingText';

interface ShareButtonProps {
  recording: RecordingDetail;
  lines: TimedText[] | undefined;
}

export function ShareButton({recording, lines}: ShareButtonProps): ReactElement | null {
  const {t} = useTranslation(['meetings', 'common']);
  const {sharing} = usePlatform();
  const {showError} = useToast();
  const sheet = useDisclosure();
  const {summary} = recording;
  if (!summary) {
    return null;
  }
  return (
    <>
      <IconButton icon="share" label={t('common:actions.share')} onPress={sheet.onOpen} />
      <ActionSheet
        {...sheet}
        actions={[
          {
            icon: 'list-checks',
            title: t('detail.shareSummary'),
            onPress: () =>
              sharing.shareText(formatSummaryText(recording, summary)).catch(showError),
          },
          lines !== undefined && {
            icon: 'file-text',
            title: t('detail.shareTranscript'),
            onPress: () =>
              sharing.shareText(formatTranscriptText(recording, lines)).catch(showError),
          },
        ]}
      />
    </>
  );
}
