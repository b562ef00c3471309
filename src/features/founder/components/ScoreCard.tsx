import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Hint} from '@core/hints/Hint';
import {ScoreExplanation} from '@features/applications';
import {AppText, Card, Icon, Sheet} from '@shared/components';
import {ScoreOverview} from '@shared/components/ScoreOverview';
import {useDisclosure} from '@shared/hooks/useDisclosure';
import {useTheme} from '@shared/hooks/useTheme';

import {useScoreRiseToast} from '../hooks/useScoreRiseToast';
import type {ApplicationProps} from './ApplicationProps';

export function ScoreCard({application}: ApplicationProps): ReactElement {
  const {t} = useTranslation('founder');
  const {tw} = useTheme();
  const {isOpen, onOpen, onClose} = useDisclosure();
  const {scoreTotal, explanation} = application;
  useScoreRiseToast(scoreTotal);

  return (
    <Hint
      id="founderApplication"
      title={t('hints.founderApplication.title')}
      body={t('hints.founderApplication.body')}>
      <Card onPress={onOpen} style={tw`gap-2 pb-3`}>
        <ScoreOverview application={application} />
        <View style={tw`flex-row items-center border-t border-border pt-3`}>
          <AppText variant="caption" weight="semibold" color="primary" style={tw`flex-1`}>
            {t('detail.explainScore')}
          </AppText>
          <Icon name="chevron-right" size={16} color="primary" />
        </View>
      </Card>
      <Sheet title={t('detail.explainScore')} isOpen={isOpen} onClose={onClose}>
        <ScoreExplanation explanation={explanation} />
      </Sheet>
    </Hint>
  );
}
