import {useCountUnreadMessagesQuery} from '@core/api/generated';

export function useUnreadMessageCount(): number {
  return useCountUnreadMessagesQuery().data?.count ?? 0;
}
