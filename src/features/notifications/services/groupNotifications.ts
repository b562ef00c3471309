import {isToday} from 'date-fns/isToday';
import {isYesterday} from 'date-fns/isYesterday';

import type {NotificationItem} from '@core/api/generated';
import {i18n} from '@shared/i18n';

export interface NotificationGroup {
  latest: NotificationItem;
  notificationIds: string[];
  sectionTitle: string;
}

function getSectionTitle(createdAt: string): string {
  if (isToday(createdAt)) {
    return i18n.t('dates.today');
  }
  return isYesterday(createdAt) ? i18n.t('dates.yesterday') : i18n.t('notifications:earlier');
}

/** Gives each notification a row, except that a chat's messages share one per section. */
export function groupNotifications(notifications: NotificationItem[]): NotificationGroup[] {
  const groupsByKey = new Map<string, NotificationGroup>();
  for (const notification of notifications) {
    const {id, kind, linkPath, createdAt, readAt} = notification;
    const sectionTitle = getSectionTitle(createdAt);
    const key = kind === 'message' ? `${sectionTitle}:${linkPath}:${readAt === null}` : id;
    const group = groupsByKey.get(key) ?? {latest: notification, notificationIds: [], sectionTitle};
    group.notificationIds.push(id);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()];
}
