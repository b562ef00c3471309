import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {RecordingDetail, RecordingSummary} from '@core/api/generated';
import {AppText, Card} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {describeSummarySource} from '../services/recordingText';
import {NextStepsCard} from './NextStepsCard';
import {TimedTextRow} from './TimedTextRow';

interface SummarySectionProps {
  recording: RecordingDetail;
  summary: RecordingSummary;
  onPlayFrom: (startSec: number) => void;
}

export function SummarySection({
  recording,
  summary,
  onPlayFrom,
}: SummarySectionProps): ReactElement {
  const {t} = useTranslation('meetings');
  const {tw} = useTheme();
  return (
    <>
      {summary.keyPoints.length > 0 && (
        <Card style={tw`pb-2`}>
          <AppText role="heading" variant="subheading" style={tw`mb-1`}>
            {t('summary.keyPoints')}
          </AppText>
          {summary.keyPoints.map((keyPoint, index) => (
            <TimedTextRow key={index} line={keyPoint} onPress={onPlayFrom} />
          ))}
        </Card>
      )}
      <NextStepsCard recording={recording} steps={summary.nextSteps} />
      <AppText variant="caption" color="secondary" style={tw`px-4 text-center`}>
        {describeSummarySource(recording)}
      </AppText>
    </>
  );
}
