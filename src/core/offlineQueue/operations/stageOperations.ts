import {i18n} from '@shared/i18n';

import {toApiError} from '../../api/errors';
import {api, type ApplicationCard, type PassReason, type Stage} from '../../api/generated';
import {refreshCard} from '../../applications/refreshCard';
import type {ApiDispatch, OperationDefinition} from '../types';

/** The fields of a card that a stage change sets and its undo restores. */
export const DECISION_FIELDS = [
  'stage',
  'stageChangedAt',
  'stageChangedById',
  'latestChangeId',
  'passReason',
  'leadManagerId',
  'lastActivityAt',
] as const;

interface StageChangeReference {
  applicationId: string;
  applicationName: string;
  changeId: string;
}

interface MovePayload extends StageChangeReference {
  stage: Stage;
  expectedStage: Stage;
}

interface UndoPayload extends StageChangeReference {
  previousDecision: Pick<ApplicationCard, (typeof DECISION_FIELDS)[number]>;
}

interface PassReasonPayload extends StageChangeReference {
  passReason: PassReason | null;
}

const stageRow: Pick<OperationDefinition<StageChangeReference>, 'getRowKey' | 'staleTags'> = {
  getRowKey: ({applicationId}) => `stage:${applicationId}`,
  staleTags: ['applicationLists', 'applicationDetails'],
};

/** Fetches the colleague's decision before the operation is dropped, so the card never jumps back. */
async function refreshOnConflict(
  response: Promise<ApplicationCard>,
  applicationId: string,
  dispatch: ApiDispatch,
): Promise<void> {
  try {
    await response;
  } catch (error) {
    if (toApiError(error).code === 'stage_conflict') {
      await refreshCard(applicationId, dispatch);
    }
    throw error;
  }
}

const moveStage: OperationDefinition<MovePayload> = {
  ...stageRow,
  hasDependents: true,
  sendRequest({applicationId, stage, expectedStage, changeId}, dispatch) {
    const request = {applicationId, stageUpdate: {stage, expectedStage, changeId}};
    const response = dispatch(api.endpoints.updateStage.initiate(request, {track: false}));
    return refreshOnConflict(response.unwrap(), applicationId, dispatch);
  },
  describeChange: ({applicationName, stage}) =>
    i18n.t('stageChange.describeMove', {name: applicationName, stage: i18n.t(`stages.${stage}`)}),
};

const undoStageChange: OperationDefinition<UndoPayload> = {
  ...stageRow,
  hasDependents: true,
  sendRequest({applicationId, changeId}, dispatch) {
    const response = dispatch(api.endpoints.undoStageChange.initiate({changeId}, {track: false}));
    return refreshOnConflict(response.unwrap(), applicationId, dispatch);
  },
  describeChange: ({applicationName}) =>
    i18n.t('stageChange.describeUndo', {name: applicationName}),
};

const setPassReason: OperationDefinition<PassReasonPayload> = {
  ...stageRow,
  sendRequest({changeId, passReason}, dispatch) {
    const request = {changeId, passReasonUpdate: {passReason}};
    return dispatch(api.endpoints.setPassReason.initiate(request, {track: false})).unwrap();
  },
  describeChange: ({applicationName}) =>
    i18n.t('stageChange.describeReason', {name: applicationName}),
};

export const STAGE_OPERATIONS = {moveStage, undoStageChange, setPassReason};
