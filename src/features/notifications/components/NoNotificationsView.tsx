import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useCurrentUser} from '@core/session/useCurrentUser';
import {Button, EmptyView} from '@shared/components';
import {useOpenTab} from '@shared/hooks/useOpenTab';

export function NoNotificationsView(): ReactElement {
  const {t} = useTranslation('notifications');
  const openTab = useOpenTab();
  const isFounder = useCurrentUser().role === 'founder';
  return (
    <EmptyView
      icon="bell"
      title={t('empty.title')}
      message={t(isFounder ? 'empty.founder' : 'empty.member')}>
      <Button
        label={t(isFounder ? 'empty.founderAction' : 'empty.memberAction')}
        onPress={() => openTab(isFounder ? 'Applications' : 'Discover')}
      />
    </EmptyView>
  );
}
