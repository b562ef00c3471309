import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlanStep} from '@core/api/generated';
import {Badge, Icon, ListRow, Touchable} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {joinDetails} from '@shared/utils/text';

import {useAddDocument} from '../hooks/useAddDocument';
import {useStepToggle} from '../hooks/useStepToggle';
import type {ApplicationProps} from './ApplicationProps';
import {UploadProgress} from './UploadProgress';

interface StepProps {
  step: PlanStep;
}

function StepReward({step: {isSatisfied, points, maxPoints}}: StepProps): ReactElement {
  const {t} = useTranslation('founder');
  if (isSatisfied) {
    return <Badge label={t('plan.done')} />;
  }
  if (points === null || maxPoints === null) {
    return <Icon name="chevron-right" size={18} color="secondary" />;
  }
  if (points === 0) {
    return <Badge tone="success" label={t('plan.fraction')} />;
  }
  return (
    <Badge
      tone="success"
      label={t(points === maxPoints ? 'plan.points' : 'plan.pointRange', {points, maxPoints})}
    />
  );
}

export function PlanStepRow({application, step}: ApplicationProps & StepProps): ReactElement {
  const {t} = useTranslation(['founder', 'common']);
  const {tw} = useTheme();
  const navigation = useNavigation();
  const toggleStep = useStepToggle(application.id);
  const {addDocument, ...uploadState} = useAddDocument(application);
  const {text, category, done, isSatisfied, documentKind, field} = step;

  function openEvidence(): void {
    if (documentKind) {
      addDocument(documentKind);
    } else if (field) {
      navigation.navigate('FounderApplicationForm', {applicationId: application.id, field});
    }
  }

  return (
    <>
      <View style={tw`-ml-2.5 flex-row items-center`}>
        {isSatisfied ? (
          <View style={tw`w-11 items-center`}>
            <Icon name="circle-check" size={26} color="successFill" />
          </View>
        ) : (
          <Touchable
            role="checkbox"
            aria-label={t('plan.tick', {text})}
            aria-checked={done}
            onPress={() => toggleStep(step)}
            style={tw`w-11 items-center justify-center self-stretch`}>
            <Icon
              name={done ? 'circle-check' : 'circle'}
              size={26}
              color={done ? 'primary' : 'secondary'}
            />
          </Touchable>
        )}
        <View style={tw`ml-1 flex-1`}>
          <ListRow
            title={text}
            subtitle={joinDetails(
              t(`common:categories.${category}`),
              done && !isSatisfied && t('plan.awaitsEvidence'),
            )}
            trailing={<StepReward step={step} />}
            disabled={uploadState.progress !== null}
            onPress={isSatisfied ? undefined : openEvidence}
          />
        </View>
      </View>
      <UploadProgress {...uploadState} />
    </>
  );
}
