import {isRefusal, toApiError} from '@core/api/errors';
import {
  useConfirmAgentActionMutation,
  useRejectAgentActionMutation,
  type ActionStatus,
  type ProposedAction,
} from '@core/api/generated';
import {useCurrentTime} from '@shared/hooks/useCurrentTime';
import {usePlatform} from '@shared/hooks/usePlatform';

const MINUTE_MS = 60_000;

interface ActionDecision {
  /** `stale` means that the server refused the change as it was proposed. */
  status: ActionStatus | 'expired' | 'stale';
  remainingMin: number;
  error: unknown;
  isConfirming: boolean;
  isRejecting: boolean;
  confirmAction: () => Promise<void>;
  rejectAction: () => void;
}

export function useActionDecision(action: ProposedAction): ActionDecision {
  const {haptics} = usePlatform();
  const [sendConfirmation, confirmation] = useConfirmAgentActionMutation();
  const [sendRejection, rejection] = useRejectAgentActionMutation();
  const remainingMin = (Date.parse(action.expiresAt) - useCurrentTime(MINUTE_MS)) / MINUTE_MS;
  const {status, isExpired} = confirmation.data ?? rejection.data ?? action;

  function getStatus(): ActionDecision['status'] {
    if (isExpired || (status === 'pending' && remainingMin <= 0)) {
      return 'expired';
    }
    return status === 'pending' && isRefusal(toApiError(confirmation.error)) ? 'stale' : status;
  }

  async function confirmAction(): Promise<void> {
    const {data} = await sendConfirmation({actionId: action.id});
    if (data) {
      haptics.playFeedback('success');
    }
  }

  return {
    status: getStatus(),
    remainingMin,
    error: rejection.error ?? confirmation.error,
    isConfirming: confirmation.isLoading,
    isRejecting: rejection.isLoading,
    confirmAction,
    rejectAction: () => sendRejection({actionId: action.id}),
  };
}
