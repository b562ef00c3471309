import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {isRefusal, toApiError} from '@core/api/errors';
import {QueryView} from '@core/api/QueryView';
import {Screen} from '@shared/components';
import type {ScreenProps} from '@shared/types/routes';

import {FailureView} from '../components/FailureView';
import {ImportProgress} from '../components/ImportProgress';
import {ImportReport} from '../components/ImportReport';
import {ReviewSteps} from '../components/ReviewSteps';
import {usePolledImport} from '../hooks/usePolledImport';

export function ImportScreen({route}: ScreenProps<'Import'>): ReactElement {
  const {t} = useTranslation('imports');
  const query = usePolledImport(route.params.importId);
  const detail = query.currentData;

  if (!detail || isRefusal(toApiError(query.error))) {
    return (
      <Screen title={t('importTitle')}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  if (detail.state === 'failed' && detail.createdCount === 0) {
    return <FailureView detail={detail} />;
  }
  switch (detail.state) {
    case 'analyzed':
    case 'previewed':
      return <ReviewSteps detail={detail} />;
    case 'imported':
    case 'undone':
    case 'failed':
      return <ImportReport detail={detail} />;
    default:
      return <ImportProgress detail={detail} state={detail.state} />;
  }
}
