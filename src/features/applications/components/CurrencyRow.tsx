import {parseISO} from 'date-fns/parseISO';
import sortBy from 'lodash-es/sortBy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useLazyGetFactOptionsQuery, useUpdateProfileMutation} from '@core/api/generated';
import {useExchangeRates} from '@core/currency/useExchangeRates';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {useToast} from '@core/toasts/useToast';
import {ListRow, OptionSheet} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';
import {formatShortDate} from '@shared/utils/dates';
import {joinDetails} from '@shared/utils/text';

const COMMON_CURRENCIES = ['EUR', 'GBP', 'USD'];

/** The Settings row for the currency to which amounts are converted. */
export function CurrencyRow(): ReactElement {
  const {t} = useTranslation('applications');
  const {showError} = useToast();
  const sheet = useDisclosure();
  const userCurrency = useCurrentUser().currency;
  const table = useExchangeRates();
  const [loadFactOptions, {data: factOptions}] = useLazyGetFactOptionsQuery();
  const [updateProfile, {isLoading}] = useUpdateProfileMutation();
  const currencies = sortBy(factOptions?.currencies, [
    ({code}) => code !== userCurrency,
    ({code}) => !COMMON_CURRENCIES.includes(code),
  ]);

  function openSheet(): void {
    const preferCachedValue = true;
    loadFactOptions(undefined, preferCachedValue).unwrap().then(sheet.onOpen, showError);
  }

  return (
    <>
      <ListRow
        icon="coins"
        tone="success"
        title={t('currency.title')}
        subtitle={
          table?.rateDate
            ? t('currency.rateDate', {date: formatShortDate(parseISO(table.rateDate))})
            : t('currency.noRates')
        }
        value={userCurrency}
        disabled={isLoading}
        onPress={openSheet}
      />
      <OptionSheet
        {...sheet}
        title={t('currency.title')}
        options={currencies.map(({code, name}) => ({
          value: code,
          label: joinDetails(code, name),
          subtitle: table && !(code in table.rates) ? t('currency.noRate') : undefined,
        }))}
        value={userCurrency}
        onSelect={currency => updateProfile({profileUpdate: {currency}}).unwrap().catch(showError)}
      />
    </>
  );
}
