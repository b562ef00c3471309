import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useCurrentUser} from '@core/session/useCurrentUser';
import {Button, EmptyView} from '@shared/components';
import {usePullToRefresh} from '@shared/hooks/usePullToRefresh';

interface NoApplicationsViewProps {
  refetch: () => unknown;
}

export function NoApplicationsView({refetch}: NoApplicationsViewProps): ReactElement {
  const {t} = useTranslation('founder');
  const {email} = useCurrentUser();
  const {refreshing, onRefresh} = usePullToRefresh(refetch);
  return (
    <EmptyView icon="files" title={t('list.emptyTitle')} message={t('list.emptyMessage', {email})}>
      <Button label={t('list.refresh')} isLoading={refreshing} onPress={onRefresh} />
    </EmptyView>
  );
}
