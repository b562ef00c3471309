import {useTranslation} from 'react-i18next';

import {useLazySearchDuplicateDealsQuery, type FactsFormOutput} from '@core/api/generated';
import {useConfirm} from '@shared/components';

/** Returns a function that resolves to false when the user declines to add a likely duplicate. */
export function useDuplicateConfirmation(): (facts: FactsFormOutput) => Promise<boolean> {
  const {t} = useTranslation(['deals', 'common']);
  const requestConfirmation = useConfirm();
  const [searchDuplicates] = useLazySearchDuplicateDealsQuery();

  return async ({name, website}) => {
    // A failed search is ignored: the save that follows reports the same problem.
    const duplicate = (await searchDuplicates({name, website})).data?.items[0];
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
