import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, EmptyView, ListSkeleton} from '@shared/components';

import {getErrorMessage, isConnectionError, isRefusal, toApiError} from './errors';

export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data (cached data included), its skeleton, or its error with Retry. */
export function QueryView<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryViewProps<Data>): ReactElement {
  const {t} = useTranslation();
  const error = query.error ? toApiError(query.error) : undefined;

  if (error && isRefusal(error) && !query.isFetching) {
    return <EmptyView icon="search-x" title={t('unavailable')} message={getErrorMessage(error)} />;
  }
  if (query.currentData !== undefined) {
    return <>{children(query.currentData)}</>;
  }
  if (!error || query.isFetching) {
    return <>{skeleton}</>;
  }
  return (
    <EmptyView
      icon={isConnectionError(error) ? 'wifi-off' : 'triangle-alert'}
      tone="warning"
      title={t('loadFailed')}
      message={getErrorMessage(error)}>
      <Button label={t('actions.retry')} onPress={() => query.refetch()} />
    </EmptyView>
  );
}
