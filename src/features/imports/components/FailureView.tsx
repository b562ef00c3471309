import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '@core/api/errors';
import type {ImportDetail} from '@core/api/generated';
import {Button, EmptyView, Screen} from '@shared/components';

import {useDiscardImport} from '../hooks/useDiscardImport';

interface FailureViewProps {
  detail: ImportDetail;
}

export function FailureView({detail}: FailureViewProps): ReactElement {
  const {t} = useTranslation('imports');
  const discardImport = useDiscardImport(detail.id);
  return (
    <Screen title={detail.fileName}>
      <EmptyView
        icon="file-x"
        tone="danger"
        title={t('failed.title')}
        message={getErrorMessage({status: null, ...detail.failure})}>
        <Button label={t('failed.action')} onPress={discardImport} />
      </EmptyView>
    </Screen>
  );
}
