import {i18n} from '@shared/i18n';

import {cacheComment, evictComment} from '../../activity/activityApi';
import {toApiError} from '../../api/errors';
import {api, type CommentCreate} from '../../api/generated';
import {cardReceived} from '../../applications/receivedCardsSlice';
import type {OperationDefinition} from '../types';

type CommentOperation = OperationDefinition<CommentCreate>;

interface LikePayload {
  applicationId: string;
  applicationName: string;
  isLiked: boolean;
}

export function getCommentDraftKey(applicationId: string): string {
  return `comment:${applicationId}`;
}

const getRowKey: CommentOperation['getRowKey'] = ({id}) => `comment:${id}`;

const getDraft: CommentOperation['getDraft'] = ({applicationId, text}) => ({
  key: getCommentDraftKey(applicationId),
  text,
});

const createComment: CommentOperation = {
  getRowKey,
  getDraft,
  hasDependents: true,
  async sendRequest(commentCreate, dispatch) {
    const request = api.endpoints.createComment.initiate({commentCreate}, {track: false});
    cacheComment(await dispatch(request).unwrap(), dispatch);
  },
  describeChange: ({text}) => i18n.t('applications:comments.describeCreate', {text}),
  staleTags: ['activity'],
};

const updateComment: CommentOperation = {
  getRowKey,
  getDraft,
  async sendRequest({id: commentId, text}, dispatch) {
    const update = {commentId, commentUpdate: {text}};
    const request = api.endpoints.updateComment.initiate(update, {track: false});
    cacheComment(await dispatch(request).unwrap(), dispatch);
  },
  describeChange: ({text}) => i18n.t('applications:comments.describeUpdate', {text}),
  staleTags: ['activity'],
};

const deleteComment: CommentOperation = {
  getRowKey,
  async sendRequest(comment, dispatch) {
    const request = api.endpoints.deleteComment.initiate({commentId: comment.id}, {track: false});
    const {error} = await dispatch(request);
    // A replay after a lost response finds the comment already deleted.
    if (error && toApiError(error).status !== 404) {
      throw error;
    }
    evictComment(comment, dispatch);
  },
  describeChange: ({text}) => i18n.t('applications:comments.describeDelete', {text}),
  staleTags: ['activity'],
};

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

export const COMMENT_OPERATIONS = {createComment, updateComment, deleteComment, setLike};
