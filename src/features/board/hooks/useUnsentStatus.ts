import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';

import {isStageOperation} from '@core/applications/resolveCard';
import {selectOperations} from '@core/offlineQueue/selectors';
import {selectSyncState, SYNC_MARKS} from '@core/offlineQueue/syncState';
import {useAppSelector} from '@core/store/hooks';
import type {Badge} from '@shared/components';

/** The badge for an application whose stage change has not reached the server. */
export function useUnsentStatus(applicationId: string): ComponentProps<typeof Badge> | null {
  const {t} = useTranslation('board');
  const syncState = useAppSelector(state => {
    const operation = selectOperations(state)
      .filter(isStageOperation)
      .find(({payload}) => payload.applicationId === applicationId);
    return selectSyncState(state, operation);
  });
  return syncState ? {...SYNC_MARKS[syncState], label: t(`status.${syncState}`)} : null;
}
