import {useCallback} from 'react';

import {useCurrentUser} from '../session/useCurrentUser';
import {useExchangeRates} from './useExchangeRates';

/** Returns a function that converts to the user's currency, or gives null without a current rate. */
export function useCurrencyConversion(): (amount: number, currency: string) => number | null {
  const userCurrency = useCurrentUser().currency;
  const rates = useExchangeRates()?.rates;
  return useCallback(
    (amount, currency) => {
      if (currency === userCurrency) {
        return amount;
      }
      const sourceRate = rates?.[currency];
      const targetRate = rates?.[userCurrency];
      return sourceRate && targetRate ? (amount * targetRate) / sourceRate : null;
    },
    [rates, userCurrency],
  );
}
