import {formatAmount} from '@shared/utils/amounts';

import {useCurrentUser} from '../session/useCurrentUser';
import {useCurrencyConversion} from './useCurrencyConversion';

/**
 * Returns a function that formats an amount in the user's currency, as "$815K". It returns null
 * when the amount is already in that currency or no current rate exists.
 */
export function useAmountConverter(): (amount: number, currency: string) => string | null {
  const userCurrency = useCurrentUser().currency;
  const convertAmount = useCurrencyConversion();
  return (amount, currency) => {
    const convertedAmount = currency === userCurrency ? null : convertAmount(amount, currency);
    return convertedAmount === null ? null : formatAmount(convertedAmount, userCurrency);
  };
}
