import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useCurrentUser} from '@core/session/useCurrentUser';
import {Button, EmptyView} from '@shared/components';

export function NoApplicationsView(): ReactElement {
  const {t} = useTranslation('chats');
  const navigation = useNavigation();
  const isFounder = useCurrentUser().role === 'founder';
  return (
    <EmptyView
      icon="message-circle"
      title={t('noApplications.title')}
      message={t(isFounder ? 'noApplications.founder' : 'noApplications.member')}>
      <Button
        label={t(isFounder ? 'noApplications.founderAction' : 'noApplications.memberAction')}
        onPress={() => navigation.navigate(isFounder ? 'ApplyToFund' : 'ShareFormLink')}
      />
    </EmptyView>
  );
}
