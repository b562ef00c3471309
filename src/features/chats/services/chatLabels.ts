import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';

import type {MessageItem} from '@core/api/generated';
import {i18n} from '@shared/i18n';
import {formatShortDate} from '@shared/utils/dates';

const DAYS_PER_WEEK = 7;

/** Formats as "Today", "Yesterday", "Monday" within a week, and "8 Jan" before that. */
export function formatRecentDay(instant: string): string {
  const daysAgo = differenceInCalendarDays(Date.now(), instant);
  if (daysAgo <= 1) {
    return i18n.t(daysAgo === 1 ? 'dates.yesterday' : 'dates.today');
  }
  return daysAgo < DAYS_PER_WEEK ? format(instant, 'EEEE') : formatShortDate(instant);
}

function describeMessage({kind, image, body}: MessageItem): string {
  if (kind === 'voice') {
    return i18n.t('chats:voiceNote');
  }
  return image ? i18n.t('chats:photo') : body.replace(/\s+/g, ' ');
}

/** Formats as "Amara: See you at 10", with "You" for the messages of `userId`. */
export function formatMessagePreview(message: MessageItem, userId: string): string {
  const [firstName = ''] = message.senderName.split(' ');
  const sender = message.senderId === userId ? i18n.t('chats:preview.you') : firstName;
  return i18n.t('chats:preview.line', {sender, text: describeMessage(message)});
}
