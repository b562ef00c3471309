import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';

import {useMarkMessagesReadMutation, type MessageItem} from '@core/api/generated';
import {selectIsForeground, selectIsOffline} from '@core/connection/connectionSlice';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {useAppSelector} from '@core/store/hooks';

/** Marks `visibleMessages` read while the thread is in front of the user. */
export function useReadMarks(applicationId: string, visibleMessages: MessageItem[]): void {
  const {id: userId} = useCurrentUser();
  const isFocused = useIsFocused();
  const isActive = useAppSelector(state => selectIsForeground(state) && !selectIsOffline(state));
  const [markMessagesRead] = useMarkMessagesReadMutation();
  // A string, so that the effect runs only when the set of ids changes.
  const joinedUnreadIds = visibleMessages
    .filter(({senderId, readBy}) => senderId !== userId && !readBy.includes(userId))
    .map(({id}) => id)
    .join(',');

  useEffect(() => {
    if (joinedUnreadIds && isFocused && isActive) {
      markMessagesRead({applicationId, messageReadMarks: {messageIds: joinedUnreadIds.split(',')}});
    }
  }, [applicationId, isActive, isFocused, joinedUnreadIds, markMessagesRead]);
}
