import type {ApplicationCard} from '../api/generated';
import {STAGE_OPERATIONS} from '../offlineQueue/operations/stageOperations';
import type {QueuedOperation} from '../offlineQueue/queueSlice';
import type {ReceivedCard} from './receivedCardsSlice';

type StageOperation = Extract<QueuedOperation, {kind: keyof typeof STAGE_OPERATIONS}>;

export function isStageOperation(operation: QueuedOperation): operation is StageOperation {
  return operation.kind in STAGE_OPERATIONS;
}

/** An operation that the server has already applied, or will refuse, leaves `card` as it is. */
function applyOperation(card: ApplicationCard, operation: StageOperation): ApplicationCard {
  const {kind, payload, userId, createdAt} = operation;
  if (kind === 'moveStage' && card.stage === payload.expectedStage) {
    const isTake = payload.stage !== 'new' && payload.stage !== 'passed';
    return {
      ...card,
      stage: payload.stage,
      stageChangedAt: createdAt,
      stageChangedById: userId,
      latestChangeId: payload.changeId,
      lastActivityAt: createdAt,
      passReason: null,
      leadManagerId: card.leadManagerId ?? (isTake ? userId : null),
    };
  }
  if (kind === 'undoStageChange' && card.latestChangeId === payload.changeId) {
    return {...card, ...payload.previousDecision};
  }
  if (kind === 'setPassReason' && card.latestChangeId === payload.changeId) {
    return {...card, passReason: payload.passReason};
  }
  return card;
}

/** Returns the newer of `card` and `received`, with the user's pending stage changes applied. */
export function resolveCard(
  card: ApplicationCard,
  received: ReceivedCard | undefined,
  operations: QueuedOperation[],
): ApplicationCard {
  const newestCard = received && received.card.version > card.version ? received.card : card;
  return operations
    .filter(isStageOperation)
    .filter(({payload}) => payload.applicationId === card.id)
    .reduce(applyOperation, newestCard);
}
