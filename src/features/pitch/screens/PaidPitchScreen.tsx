import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGetPitchOptionsQuery, type PitchOptions} from '@core/api/generated';
import {QueryView} from '@core/api/QueryView';
import {Hint} from '@core/hints/Hint';
import {Button, EmptyView, IconButton, Screen} from '@shared/components';
import type {ScreenProps} from '@shared/types/routes';

import {PaymentPage} from '../components/PaymentPage';

export function PaidPitchScreen({navigation}: ScreenProps<'PaidPitch'>): ReactElement {
  const {t} = useTranslation(['pitch', 'common']);
  const optionsQuery = useGetPitchOptionsQuery();

  function renderContent(options: PitchOptions): ReactElement {
    if (options.applications.every(({nextAttempt}) => nextAttempt !== 'payment_required')) {
      return (
        <EmptyView
          icon="circle-check"
          tone="success"
          title={t('paid.grantedTitle')}
          message={t('paid.granted')}>
          <Button label={t('form.title')} onPress={() => navigation.popTo('NewPitch')} />
        </EmptyView>
      );
    }
    if (options.paidPitchUrl === null) {
      return (
        <EmptyView icon="credit-card" title={t('common:unavailable')} message={t('paid.noPage')}>
          <Button label={t('common:actions.back')} onPress={() => navigation.goBack()} />
        </EmptyView>
      );
    }
    return <PaymentPage url={options.paidPitchUrl} />;
  }

  const checkButton = (
    <Hint id="paidPitch" title={t('hints.paidPitch.title')} body={t('hints.paidPitch.body')}>
      <IconButton
        icon="refresh-cw"
        label={t('paid.check')}
        disabled={optionsQuery.isFetching}
        onPress={() => optionsQuery.refetch()}
      />
    </Hint>
  );

  return (
    <Screen header="close" title={t('paid.title')} actions={checkButton}>
      <QueryView query={optionsQuery}>{renderContent}</QueryView>
    </Screen>
  );
}
