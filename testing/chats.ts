import {stubApi} from './apiServer';
import {buildPage} from './builders';

export const APPLICATION_ID = 'application-acme';
const PAGE_SIZE = 50;

/** A message from the founder, unless `overrides` name another sender. */
export function buildMessage(sequence, overrides = {}) {
  return {
    id: `message-${sequence}`,
    applicationId: APPLICATION_ID,
    sequence,
    senderId: 'user-frida',
    senderName: 'Frida Holt',
    isFromFounder: true,
    kind: 'text',
    body: `Update ${sequence}`,
    file: null,
    image: null,
    voice: null,
    readBy: [],
    isRead: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildOwnMessage(sequence, overrides = {}) {
  const sender = {senderId: 'user-mara', senderName: 'Mara Quinn', isFromFounder: false};
  return buildMessage(sequence, {...sender, ...overrides});
}

/** Stubs one thread that stores what is sent to it in `messages`. */
export function stubThread({messages = [], ...threadOverrides} = {}) {
  const thread = {
    id: APPLICATION_ID,
    title: 'Acme',
    logoUrl: null,
    applicationName: 'Acme',
    contactName: 'Frida Holt',
    previewMessage: messages.at(-1) ?? null,
    unreadCount: 0,
    status: 'open',
    participantNames: ['Frida Holt'],
    firstUnreadSequence: null,
    ...threadOverrides,
  };
  stubApi('GET /chats', buildPage(messages.length > 0 ? [thread] : []));
  stubApi('GET /chats/unread-count', {count: thread.unreadCount});
  stubApi(`GET /chats/${APPLICATION_ID}`, thread);
  stubApi('GET /chats/:id/messages', ({query}) => {
    const earlierMessages = messages.filter(({sequence}) => sequence < (query.cursor ?? Infinity));
    return buildPage(earlierMessages.slice(-(query.limit ?? PAGE_SIZE)).reverse());
  });
  const sendRequests = stubApi('POST /chats/:id/messages', ({body: {id, content}}) => {
    if (!messages.some(message => message.id === id)) {
      messages.push(buildOwnMessage(messages.length + 1, {id, body: content.body ?? ''}));
    }
    return messages.find(message => message.id === id);
  });
  return {thread, messages, sendRequests, readRequests: stubApi('POST /chats/:id/read', null)};
}
