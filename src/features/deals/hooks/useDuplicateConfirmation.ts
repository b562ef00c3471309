import {useTranslation} from 'react-i18next';

import {useLazySearchDuplicateDealsQuery} from '@core/api/generated';
import {useConfirm} from '@shared/components';

import type {TypedFacts} from '../services/factsForm';

/** Returns a function that resolves to false when the user declines to add a likely duplicate. */
export function useDuplicateConfirmation(
  excludedId: string,
): (facts: TypedFacts) => Promise<boolean> {
  const {t} = useTranslation(['deals', 'common']);
  const requestConfirmation = useConfirm();
  const [searchDuplicates] = useLazySearchDuplicateDealsQuery();

  return async ({name, website}) => {
    // A failed search is ignored: the save that follows reports the same problem.
    const duplicate = (await searchDuplicates({name, website, excludedId})).data?.items[0];
    if (!duplicate) {
      return true;
    }
    const stage = t(`common:stages.${duplicate.stage}`);
    return requestConfirmation({
      title: t('duplicates.confirmTitle'),
      message: t('duplicates.confirmMessage', {name: duplicate.name, stage}),
      confirmLabel: t('duplicates.confirm'),
    });
  };
}
