import {i18n} from '@shared/i18n';

import {api, type MessageCreate, type MessageVoice} from '../../api/generated';
import {updateHistory} from '../../chats/chatApi';
import {addMessages} from '../../chats/messageHistory';
import type {OperationDefinition} from '../types';

export interface MessagePayload extends MessageCreate {
  applicationId: string;
  threadTitle: string;
  /** Drawn until the server has measured the voice note. */
  voice?: Omit<MessageVoice, 'url'>;
}

/** Identifies a thread's draft and its row in the queue. */
export function getThreadKey(applicationId: string): string {
  return `chat:${applicationId}`;
}

function describeContent(content: MessageCreate['content']): string {
  if (content.kind === 'text') {
    return content.body;
  }
  return i18n.t(content.kind === 'voice' ? 'chats:voiceNote' : 'chats:composer.file');
}

const sendMessage: OperationDefinition<MessagePayload> = {
  getRowKey: ({applicationId}) => getThreadKey(applicationId),
  async sendRequest({applicationId, id, content}, dispatch) {
    const request = {applicationId, messageCreate: {id, content}};
    const message = await dispatch(
      api.endpoints.sendMessage.initiate(request, {track: false}),
    ).unwrap();
    updateHistory(dispatch, applicationId, history => addMessages(history, [message]));
    dispatch(api.util.invalidateTags(['chats']));
  },
  describeChange: ({threadTitle, content}) =>
    i18n.t('chats:describeSend', {name: threadTitle, text: describeContent(content)}),
  getDraft: ({applicationId, content}) => ({
    key: getThreadKey(applicationId),
    text: content.kind === 'text' ? content.body : '',
  }),
  staleTags: ['chats'],
};

export const MESSAGE_OPERATIONS = {sendMessage};
