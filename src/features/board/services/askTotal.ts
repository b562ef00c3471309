import groupBy from 'lodash-es/groupBy';
import sumBy from 'lodash-es/sumBy';

import type {StageTotal} from '@core/api/generated';

interface AskTotal {
  convertedAmount: number;
  /** The sums in currencies that have no exchange rate. */
  excludedAmounts: {amount: number; currency: string}[];
}

export function sumAsks(
  totals: StageTotal[],
  convertAmount: (amount: number, currency: string) => number | null,
): AskTotal {
  const sums = Object.entries(groupBy(totals, total => total.currency))
    .map(([currency, rows]) => ({currency, amount: Math.round(sumBy(rows, row => row.askTotal))}))
    .filter(({amount}) => amount > 0);
  return {
    convertedAmount: sumBy(sums, ({amount, currency}) => convertAmount(amount, currency) ?? 0),
    excludedAmounts: sums.filter(({amount, currency}) => convertAmount(amount, currency) === null),
  };
}
