import {useCountUnreadNotificationsQuery} from '@core/api/generated';

export function useUnreadNotificationCount(): number {
  return useCountUnreadNotificationsQuery().data?.count ?? 0;
}
