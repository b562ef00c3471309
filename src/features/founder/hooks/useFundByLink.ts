import {getErrorMessage} from '@core/api/errors';
import {useSearchFundByLinkQuery, type PublicFund} from '@core/api/generated';
import {useDebouncedValue} from '@shared/hooks/useDebouncedValue';

interface FundLookup {
  fund?: PublicFund;
  errorMessage?: string;
  isSearching: boolean;
}

/** Looks up the fund as `typedLink` changes; the result never belongs to an earlier text. */
export function useFundByLink(typedLink: string, sourceApplicationId: string): FundLookup {
  const fundLink = useDebouncedValue(typedLink);
  const {currentData, error, isFetching} = useSearchFundByLinkQuery(
    {fundLink, sourceApplicationId},
    {skip: fundLink === ''},
  );
  if (isFetching || fundLink !== typedLink) {
    return {isSearching: true};
  }
  const errorMessage = error && getErrorMessage(error);
  return {fund: error ? undefined : currentData, errorMessage, isSearching: false};
}
