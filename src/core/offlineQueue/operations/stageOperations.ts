import {i18n} from '@shared/i18n';

import {api, type ApplicationCard, type PassReason, type Stage} from '../../api/generated';
import type {OperationDefinition} from '../types';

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
  passReason: PassReason;
}

const stageRow: Pick<OperationDefinition<StageChangeReference>, 'getRowKey' | 'staleTags'> = {
  getRowKey: ({applicationId}) => `stage:${applicationId}`,
  staleTags: ['applicationLists', 'applicationDetails'],
};

const moveStage: OperationDefinition<MovePayload> = {
  ...stageRow,
  hasDependents: true,
  sendRequest({applicationId, stage, expectedStage, changeId}, dispatch) {
    const request = {applicationId, stageUpdate: {stage, expectedStage, changeId}};
    return dispatch(api.endpoints.updateStage.initiate(request, {track: false})).unwrap();
  },
  describeChange: ({applicationName, stage}) =>
    i18n.t('stageChange.describeMove', {name: applicationName, stage: i18n.t(`stages.${stage}`)}),
};

const undoStageChange: OperationDefinition<UndoPayload> = {
  ...stageRow,
  hasDependents: true,
  sendRequest: ({changeId}, dispatch) =>
    dispatch(api.endpoints.undoStageChange.initiate({changeId}, {track: false})).unwrap(),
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
