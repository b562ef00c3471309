import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, EmptyView, Screen} from '@shared/components';
import type {ScreenProps} from '@shared/types/routes';

export function LinkNotFoundScreen({navigation}: ScreenProps<'LinkNotFound'>): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <EmptyView icon="unlink" title={t('linkNotFound.title')} message={t('linkNotFound.message')}>
        <Button label={t('linkNotFound.action')} onPress={() => navigation.popToTop()} />
      </EmptyView>
    </Screen>
  );
}
