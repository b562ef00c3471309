import {useMemo} from 'react';

import {selectOperations} from '@core/offlineQueue/selectors';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {useAppSelector} from '@core/store/hooks';
import {selectUploads} from '@core/uploads/selectors';

import {listUnsentMessages, type ThreadMessage} from '../services/threadMessages';

export function useUnsentMessages(applicationId: string): ThreadMessage[] {
  const user = useCurrentUser();
  const operations = useAppSelector(selectOperations);
  const uploads = useAppSelector(selectUploads);
  return useMemo(
    () =>
      listUnsentMessages(user, operations, uploads).filter(
        message => message.applicationId === applicationId,
      ),
    [applicationId, operations, uploads, user],
  );
}
