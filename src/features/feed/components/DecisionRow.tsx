import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ApplicationCard, Stage} from '@core/api/generated';
import {moveStage} from '@core/applications/stageThunks';
import {Hint} from '@core/hints/Hint';
import {useMember} from '@core/session/useFund';
import {useAppDispatch} from '@core/store/hooks';
import {AppText, Button, Icon} from '@shared/components';
import {usePlatform} from '@shared/hooks/usePlatform';
import {useTheme} from '@shared/hooks/useTheme';

interface StageLabelProps {
  card: ApplicationCard;
}

function StageLabel({card}: StageLabelProps): ReactElement {
  const {t} = useTranslation(['feed', 'common']);
  const {tw} = useTheme();
  const lead = useMember(card.leadManagerId);
  const stage = t(`common:stages.${card.stage}`);
  const isPassed = card.stage === 'passed';
  return (
    <View
      style={tw`min-h-[50px] flex-row items-center justify-center gap-2 rounded-full border border-on-fill/15 bg-scrim px-4`}>
      <Icon
        name={isPassed ? 'circle-x' : 'circle-check'}
        color={isPassed ? 'secondary' : 'success'}
      />
      <AppText weight="semibold" numberOfLines={1} style={tw`shrink`}>
        {lead && !isPassed ? t('stageWithLead', {stage, name: lead.name}) : stage}
      </AppText>
    </View>
  );
}

interface DecisionRowProps extends StageLabelProps {
  hasHint: boolean;
}

/** Pass and Take it for a new application, and the stage of any other. */
export function DecisionRow({card, hasHint}: DecisionRowProps): ReactElement {
  const {t} = useTranslation('feed');
  const {tw} = useTheme();
  const {haptics} = usePlatform();
  const dispatch = useAppDispatch();

  function moveTo(stage: Stage): void {
    haptics.playFeedback('impact');
    dispatch(moveStage(card, stage));
  }

  if (card.stage !== 'new') {
    return <StageLabel card={card} />;
  }
  return (
    <Hint
      id="feed"
      title={t('hints.feed.title')}
      body={t('hints.feed.body')}
      isEnabled={hasHint}
      style={tw`flex-row gap-2.5`}>
      <Button
        variant="secondary"
        icon="x"
        label={t('pass')}
        onPress={() => moveTo('passed')}
        style={tw`flex-2 border-0 bg-on-fill/15`}
      />
      <Button
        icon="check"
        label={t('take')}
        onPress={() => moveTo('in_review')}
        style={tw`flex-3`}
      />
    </Hint>
  );
}
