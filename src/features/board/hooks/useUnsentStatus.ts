import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';

import {isStageOperation} from '@core/applications/resolveCard';
import {selectIsOffline} from '@core/connection/connectionSlice';
import {selectOperations} from '@core/offlineQueue/selectors';
import {useAppSelector} from '@core/store/hooks';
import type {RootState} from '@core/store/types';
import type {Badge} from '@shared/components';

const BADGE_STYLES = {
  pending: {icon: 'cloud-off', tone: 'warning'},
  failed: {icon: 'circle-alert', tone: 'danger'},
} as const;

/** A change on its first attempt is not reported, so that a normal move shows no flicker. */
function selectUnsentState(
  state: RootState,
  applicationId: string,
): keyof typeof BADGE_STYLES | null {
  const operation = selectOperations(state)
    .filter(isStageOperation)
    .find(({payload}) => payload.applicationId === applicationId);
  if (operation?.hasFailed) {
    return 'failed';
  }
  return operation && (selectIsOffline(state) || operation.serverErrorCount > 0) ? 'pending' : null;
}

/** The badge for an application whose stage change has not reached the server. */
export function useUnsentStatus(applicationId: string): ComponentProps<typeof Badge> | null {
  const {t} = useTranslation('board');
  const unsentState = useAppSelector(state => selectUnsentState(state, applicationId));
  return unsentState && {...BADGE_STYLES[unsentState], label: t(`status.${unsentState}`)};
}
