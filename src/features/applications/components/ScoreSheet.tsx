import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ApplicationDetail} from '@core/api/generated';
import {AppText, ScoreRing, Sheet} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {describeScoreSource, getRecentScoreChange} from '../services/scoreText';
import {ScoreExplanation} from './ScoreExplanation';

interface ScoreSheetProps {
  detail: ApplicationDetail;
  isOpen: boolean;
  onClose: () => void;
}

export function ScoreSheet({detail, isOpen, onClose}: ScoreSheetProps): ReactElement {
  const {t} = useTranslation('applications');
  const {tw} = useTheme();
  const change = getRecentScoreChange(detail);
  const source = describeScoreSource(detail);
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`flex-1 gap-0.5`}>
          <AppText role="heading" variant="heading">
            {t('score.why', {score: detail.scoreTotal})}
          </AppText>
          <AppText variant="caption" color="secondary">
            {change ? `${source}. ${change.text}.` : `${source}.`}
          </AppText>
        </View>
        <ScoreRing score={detail.scoreTotal} size={56} />
      </View>
      <ScoreExplanation explanation={detail.explanation} />
      <AppText variant="caption" color="secondary">
        {t(detail.isPrivate ? 'score.basisPrivate' : 'score.basis')}
      </AppText>
    </Sheet>
  );
}
