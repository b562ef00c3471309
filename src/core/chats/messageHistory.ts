import keyBy from 'lodash-es/keyBy';
import sortBy from 'lodash-es/sortBy';
import union from 'lodash-es/union';

import type {MessageItem, MessageReadEvent} from '../api/generated';

// File URLs are valid for at least four hours.
const MAX_HISTORY_AGE_MS = 3 * 60 * 60 * 1000;

export interface MessageHistory {
  /** Oldest first. */
  messages: MessageItem[];
  /** The device's time when the earliest of the held pages was fetched. */
  loadedAt: number;
}

/** Read state only grows, so a slow response cannot turn a read message back into a sent one. */
export function addMessages(history: MessageHistory, incomingMessages: MessageItem[]): void {
  const messagesById = keyBy(history.messages, 'id');
  for (const incoming of incomingMessages) {
    const known = messagesById[incoming.id] ?? incoming;
    messagesById[incoming.id] = {
      ...incoming,
      readBy: union(known.readBy, incoming.readBy),
      isRead: known.isRead || incoming.isRead,
    };
  }
  history.messages = sortBy(Object.values(messagesById), 'sequence');
}

/** Keeps older messages only while they are fresh and adjoin `latestPage` without a gap. */
export function mergeLatestPage(history: MessageHistory, latestPage: MessageHistory): void {
  const pageStartSequence = latestPage.messages[0]?.sequence ?? 1;
  addMessages(history, latestPage.messages);
  if (latestPage.loadedAt - history.loadedAt > MAX_HISTORY_AGE_MS) {
    history.messages = history.messages.filter(({sequence}) => sequence >= pageStartSequence);
    history.loadedAt = latestPage.loadedAt;
  }
  const pageStartIndex = history.messages.findIndex(({sequence}) => sequence === pageStartSequence);
  history.messages = history.messages.filter(
    ({sequence}, index) =>
      index >= pageStartIndex || pageStartSequence - sequence === pageStartIndex - index,
  );
}

export function applyReadMarks(history: MessageHistory, marks: MessageReadEvent): void {
  for (const message of history.messages.filter(({id}) => marks.messageIds.includes(id))) {
    message.readBy = union(message.readBy, [marks.readerId]);
    message.isRead ||= message.isFromFounder !== marks.isReaderFounder;
  }
}
