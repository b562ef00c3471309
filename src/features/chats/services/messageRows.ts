import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {isSameDay} from 'date-fns/isSameDay';

import {getDeliveryStatus, type ThreadMessage} from './threadMessages';

const MAX_GROUP_GAP_MIN = 5;

export interface MessageRowModel {
  message: ThreadMessage;
  startsDay: boolean;
  /** Consecutive messages of one sender share the caption under the last of them. */
  endsGroup: boolean;
}

function continuesGroup(message: ThreadMessage, next: ThreadMessage, userId: string): boolean {
  const status = getDeliveryStatus(message);
  const hasOwnControls = status === 'failed' || message.upload !== undefined;
  const hasDistinctStatus = message.senderId === userId && getDeliveryStatus(next) !== status;
  return (
    !hasOwnControls &&
    !hasDistinctStatus &&
    next.senderId === message.senderId &&
    isSameDay(next.createdAt, message.createdAt) &&
    differenceInMinutes(next.createdAt, message.createdAt) < MAX_GROUP_GAP_MIN
  );
}

export function buildMessageRows(messages: ThreadMessage[], userId: string): MessageRowModel[] {
  return messages.map((message, index) => {
    const previous = messages[index - 1];
    const next = messages[index + 1];
    return {
      message,
      // The first loaded row has no separator unless it starts the thread, so paging keeps its height.
      startsDay: previous
        ? !isSameDay(previous.createdAt, message.createdAt)
        : message.sequence === 1,
      endsGroup: !next || !continuesGroup(message, next, userId),
    };
  });
}
