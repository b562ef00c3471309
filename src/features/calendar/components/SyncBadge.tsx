import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {SYNC_MARKS, type SyncState} from '@core/offlineQueue/syncState';
import {Badge} from '@shared/components';

interface SyncBadgeProps {
  state: SyncState;
}

export function SyncBadge({state}: SyncBadgeProps): ReactElement {
  const {t} = useTranslation('calendar');
  return <Badge {...SYNC_MARKS[state]} label={t(`marks.${state}`)} />;
}
