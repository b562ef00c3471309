import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGetFactOptionsQuery} from '@core/api/generated';
import {Button, Callout} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {CHOICES_QUERY_OPTIONS} from '../hooks/useFactChoices';

/** Offers Retry when the lists behind `useFactChoices` failed to load. */
export function ChoicesNotice(): ReactElement | null {
  const {t} = useTranslation(['deals', 'common']);
  const {tw} = useTheme();
  const {data, isError, refetch} = useGetFactOptionsQuery(undefined, CHOICES_QUERY_OPTIONS);
  if (data || !isError) {
    return null;
  }
  return (
    <Callout tone="warning" message={t('optionsFailed')}>
      <Button
        isCompact
        variant="secondary"
        label={t('common:actions.retry')}
        onPress={() => refetch()}
        style={tw`mt-1 self-start`}
      />
    </Callout>
  );
}
