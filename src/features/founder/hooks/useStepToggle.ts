import {api, useUpdatePlanStepMutation, type PlanStep} from '@core/api/generated';
import {useAppDispatch} from '@core/store/hooks';
import {useToast} from '@core/toasts/useToast';
import {usePlatform} from '@shared/hooks/usePlatform';

/** Returns a function that ticks or unticks a step at once, and reverts it if the save fails. */
export function useStepToggle(applicationId: string): (step: PlanStep) => Promise<void> {
  const dispatch = useAppDispatch();
  const {haptics} = usePlatform();
  const {showError} = useToast();
  const [updatePlanStep] = useUpdatePlanStepMutation();

  function setCachedStep(stepId: string, done: boolean): void {
    dispatch(
      api.util.updateQueryData('getFounderApplication', {applicationId}, application => {
        application.steps = application.steps.map(step =>
          step.id === stepId ? {...step, done} : step,
        );
      }),
    );
  }

  return async ({id: stepId, done}) => {
    haptics.playFeedback('selection');
    setCachedStep(stepId, !done);
    const {error} = await updatePlanStep({applicationId, stepId, stepUpdate: {done: !done}});
    if (error) {
      setCachedStep(stepId, done);
      showError(error);
    }
  };
}
