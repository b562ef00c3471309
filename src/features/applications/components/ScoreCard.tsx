import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ApplicationCard, ApplicationDetail} from '@core/api/generated';
import {Hint} from '@core/hints/Hint';
import {AppText, Card, Touchable} from '@shared/components';
import {ScoreOverview} from '@shared/components/ScoreOverview';
import {useDisclosure} from '@shared/hooks/useDisclosure';
import {useTheme} from '@shared/hooks/useTheme';

import {describePercentile, describeScoreSource, getRecentScoreChange} from '../services/scoreText';
import {ScoreSheet} from './ScoreSheet';

interface ScoreFooterProps {
  detail: ApplicationDetail;
}

function ScoreFooter({detail}: ScoreFooterProps): ReactElement {
  const {t} = useTranslation('applications');
  const {tw} = useTheme();
  const sheet = useDisclosure();
  const change = getRecentScoreChange(detail);
  const {percentile, scoreTotal} = detail;
  return (
    <View style={tw`-mb-3 flex-row items-center gap-3 border-t border-border`}>
      <View style={tw`flex-1 py-2`}>
        <AppText variant="caption" color="secondary">
          {percentile === null ? describeScoreSource(detail) : describePercentile(percentile)}
        </AppText>
        {change && (
          <AppText
            variant="caption"
            weight="medium"
            color={change.direction === 'up' ? 'success' : 'warning'}>
            {change.text}
          </AppText>
        )}
      </View>
      <Hint
        id="application"
        title={t('hints.application.title')}
        body={t('hints.application.body')}>
        <Touchable onPress={sheet.onOpen} style={tw`min-h-11 justify-center`}>
          <AppText variant="caption" weight="semibold" color="primary">
            {t('score.why', {score: scoreTotal})}
          </AppText>
        </Touchable>
      </Hint>
      <ScoreSheet {...sheet} detail={detail} />
    </View>
  );
}

interface ScoreCardProps {
  card: ApplicationCard;
  detail: ApplicationDetail | undefined;
}

export function ScoreCard({card, detail}: ScoreCardProps): ReactElement {
  const {tw} = useTheme();
  return (
    <Card style={tw`gap-2.5`}>
      <ScoreOverview application={card} />
      {detail && <ScoreFooter detail={detail} />}
    </Card>
  );
}
