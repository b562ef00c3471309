import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '@shared/components';

import type {SyncState} from '../hooks/useSyncState';

export const SYNC_MARKS = {
  pending: {icon: 'cloud-off', tone: 'warning'},
  failed: {icon: 'circle-alert', tone: 'danger'},
} as const;

interface SyncBadgeProps {
  state: SyncState;
}

export function SyncBadge({state}: SyncBadgeProps): ReactElement {
  const {t} = useTranslation('calendar');
  return <Badge {...SYNC_MARKS[state]} label={t(`marks.${state}`)} />;
}
