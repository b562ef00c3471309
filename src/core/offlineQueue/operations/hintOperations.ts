import {i18n} from '@shared/i18n';

import {api} from '../../api/generated';
import type {OperationDefinition} from '../types';

const markHintSeen: OperationDefinition<{hintId: string}> = {
  getRowKey: ({hintId}) => `hint:${hintId}`,
  sendRequest: (payload, dispatch) =>
    dispatch(api.endpoints.markHintSeen.initiate(payload, {track: false})).unwrap(),
  describeChange: () => i18n.t('describeHintDismissal'),
  staleTags: [],
};

export const HINT_OPERATIONS = {markHintSeen};
