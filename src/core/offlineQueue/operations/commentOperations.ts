import {i18n} from '@shared/i18n';

import {api} from '../../api/generated';
import {cardReceived} from '../../applications/receivedCardsSlice';
import type {OperationDefinition} from '../types';

interface LikePayload {
  applicationId: string;
  applicationName: string;
  isLiked: boolean;
}

const setLike: OperationDefinition<LikePayload> = {
  getRowKey: ({applicationId}) => `like:${applicationId}`,
  async sendRequest({applicationId, isLiked}, dispatch) {
    const request = isLiked
      ? dispatch(api.endpoints.addLike.initiate({likeCreate: {applicationId}}, {track: false}))
      : dispatch(api.endpoints.removeLike.initiate({applicationId}, {track: false}));
    dispatch(cardReceived({card: await request.unwrap(), receivedAt: Date.now()}));
  },
  describeChange: ({applicationName: name, isLiked}) =>
    i18n.t(`applications:likes.${isLiked ? 'describeLike' : 'describeUnlike'}`, {name}),
  staleTags: ['applicationLists', 'applicationDetails'],
};

export const COMMENT_OPERATIONS = {setLike};
