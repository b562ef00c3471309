import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText, Button, Callout, RowGroup, SectionHeader} from '@shared/components';

import type {ApplicationProps} from './ApplicationProps';
import {PlanStepRow} from './PlanStepRow';

export function ImprovementPlan({application}: ApplicationProps): ReactElement {
  const {t} = useTranslation('founder');
  const [isExpanded, setIsExpanded] = useState(false);
  const {steps, goal, documents, hasPlatformScore} = application;
  const goalSteps = steps.filter(step => !goal || step.order < goal.stepCount || step.isSatisfied);
  const shownSteps = isExpanded ? steps : goalSteps;
  const hiddenCount = steps.length - shownSteps.length;
  const showsGoal = goal !== null && shownSteps.length === goalSteps.length;
  const isReadingDeck = documents.some(({isBeingRead}) => isBeingRead);
  const progressText = t('plan.doneCount', {
    doneCount: shownSteps.filter(({done}) => done).length,
    stepCount: shownSteps.length,
  });

  return (
    <>
      <SectionHeader
        title={showsGoal ? t('plan.goal', {score: goal.scoreTotal}) : t('plan.title')}
        trailing={
          steps.length > 0 && (
            <AppText variant="caption" weight="semibold" color="primary">
              {progressText}
            </AppText>
          )
        }
      />
      {hasPlatformScore && <Callout message={t('detail.platformScore')} />}
      {isReadingDeck && <Callout icon="scan-text" message={t('plan.readingDeck')} />}
      {!isReadingDeck && steps.every(({isSatisfied}) => isSatisfied) && (
        <Callout tone="success" icon="circle-check" message={t('plan.complete')} />
      )}
      {steps.length > 0 && (
        <RowGroup>
          {shownSteps.map(step => (
            <PlanStepRow key={step.id} application={application} step={step} />
          ))}
          {hiddenCount > 0 && (
            <Button
              variant="plain"
              label={t('plan.showMore', {count: hiddenCount})}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
