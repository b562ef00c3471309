import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText, NoticeBar} from '@shared/components';

import {selectIsOffline} from '../connection/connectionSlice';
import {useAppSelector} from '../store/hooks';
import {selectUnsentCount} from '../uploads/selectors';

export function OfflineBanner(): ReactElement | null {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const count = useAppSelector(selectUnsentCount);
  if (!isOffline) {
    return null;
  }
  return (
    <NoticeBar icon="wifi-off" tone="warning">
      <AppText variant="caption" weight="semibold" color="warning">
        {t('offline.title')}{' '}
      </AppText>
      {count > 0 ? t('offline.pending', {count}) : t('offline.cached')}
    </NoticeBar>
  );
}
