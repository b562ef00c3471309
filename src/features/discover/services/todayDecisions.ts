import {isSameDay} from 'date-fns/isSameDay';

import type {OwnStageChange, Stage} from '@core/api/generated';

export interface DecisionCounts {
  takenCount: number;
  passedCount: number;
}

/** Counts each application that left New on the device's `day` once, by its last stage. */
export function countDecisions(changes: OwnStageChange[], day: number): DecisionCounts {
  const stageByApplicationId = new Map<string, Stage>();
  for (const {applicationId, fromStage, toStage, createdAt} of changes) {
    const isDecision = fromStage === 'new' && isSameDay(createdAt, day);
    if (isDecision || stageByApplicationId.has(applicationId)) {
      stageByApplicationId.set(applicationId, toStage);
    }
  }
  const stages = [...stageByApplicationId.values()].filter(stage => stage !== 'new');
  const passedCount = stages.filter(stage => stage === 'passed').length;
  return {takenCount: stages.length - passedCount, passedCount};
}
