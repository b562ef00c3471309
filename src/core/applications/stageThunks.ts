import pick from 'lodash-es/pick';

import {createId} from '@shared/utils/ids';

import type {ApplicationCard, PassReason, Stage} from '../api/generated';
import {DECISION_FIELDS} from '../offlineQueue/operations/stageOperations';
import {enqueueOperation, removeOperations} from '../offlineQueue/queueThunks';
import {selectOperations} from '../offlineQueue/selectors';
import type {AppThunk} from '../store/types';
import {cardReceived} from './receivedCardsSlice';
import {isStageOperation} from './resolveCard';
import {COUNTED_FIELDS, moveRecorded} from './reviewSlice';
import {UNDO_TIMEOUT_MS, undoClosed, undoOffered, type UndoableChange} from './undoSlice';
import {selectCurrentCard} from './useCurrentCard';

function recordMove(changeId: string, previousCard: ApplicationCard): AppThunk {
  return (dispatch, getState) => {
    const movedCard = selectCurrentCard(getState(), previousCard);
    const before = pick(previousCard, COUNTED_FIELDS);
    const after = pick(movedCard, COUNTED_FIELDS);
    const createdAt = movedCard.stageChangedAt;
    dispatch(moveRecorded({changeId, before, after, createdAt, confirmedAt: null}));
  };
}

/** Takes, passes or moves `card`, as the user sees it, and offers Undo. */
export function moveStage(
  card: ApplicationCard,
  stage: Stage,
  undoOptions: Pick<UndoableChange, 'canCoverHeader'> = {},
): AppThunk {
  return (dispatch, getState) => {
    if (card.stage === stage) {
      return;
    }
    const hasPendingChange = selectOperations(getState()).some(
      operation => isStageOperation(operation) && operation.payload.applicationId === card.id,
    );
    if (!hasPendingChange) {
      // Lets the list of the new stage show the card before the server has answered.
      dispatch(cardReceived({card, receivedAt: Date.now()}));
    }
    const changeId = createId();
    const payload = {
      applicationId: card.id,
      applicationName: card.name,
      changeId,
      stage,
      expectedStage: card.stage,
    };
    dispatch(enqueueOperation({kind: 'moveStage', payload}));
    dispatch(recordMove(changeId, card));
    const expiresAt = Date.now() + UNDO_TIMEOUT_MS;
    dispatch(undoOffered({changeId, card, stage, expiresAt, ...undoOptions}));
  };
}

export function undoStageChange({changeId, card}: UndoableChange): AppThunk {
  return (dispatch, getState) => {
    dispatch(undoClosed(changeId));
    const operations = selectOperations(getState()).filter(
      operation => isStageOperation(operation) && operation.payload.changeId === changeId,
    );
    if (operations.some(({kind, hasBeenSent}) => kind === 'moveStage' && !hasBeenSent)) {
      dispatch(removeOperations(operations));
      return;
    }
    const payload = {
      applicationId: card.id,
      applicationName: card.name,
      changeId,
      previousDecision: pick(card, DECISION_FIELDS),
    };
    dispatch(enqueueOperation({kind: 'undoStageChange', payload}));
  };
}

export function setPassReason(
  card: ApplicationCard,
  changeId: string,
  passReason: PassReason | null,
): AppThunk {
  const payload = {applicationId: card.id, applicationName: card.name, changeId, passReason};
  return enqueueOperation({kind: 'setPassReason', payload});
}
