import {format} from 'date-fns/format';

import {useGetExchangeRatesQuery, type ExchangeRateTable} from '../api/generated';

const REFETCH_AGE_SEC = 60 * 60;

/** The current rate table. A cached table expires offline as it does on the server. */
export function useExchangeRates(): ExchangeRateTable | undefined {
  const {table} = useGetExchangeRatesQuery(undefined, {
    refetchOnMountOrArgChange: REFETCH_AGE_SEC,
    selectFromResult: ({data}) => ({table: data}),
  });
  const isCurrent = table?.validUntil && format(new Date(), 'yyyy-MM-dd') <= table.validUntil;
  return isCurrent ? table : undefined;
}
