import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import type {ThreadDetail} from '@core/api/generated';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {Button, EmptyView} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

interface EmptyThreadViewProps {
  thread: ThreadDetail;
}

function StatusExplanation({thread}: EmptyThreadViewProps): ReactElement {
  const {t} = useTranslation('chats');
  const navigation = useNavigation();
  const isFounder = useCurrentUser().role === 'founder';
  const {id: applicationId, title: name} = thread;

  switch (thread.status) {
    case 'awaiting_fund':
      return (
        <EmptyView
          icon="hourglass"
          title={t('awaitingFund.title')}
          message={t('awaitingFund.message', {name})}>
          <Button
            label={t('awaitingFund.action')}
            onPress={() => navigation.navigate('FounderApplication', {applicationId}, {pop: true})}
          />
        </EmptyView>
      );
    case 'founder_not_invited':
      return (
        <EmptyView
          icon="lock"
          title={t('notInvited.title')}
          message={t('notInvited.message', {name})}>
          <Button
            label={t('notInvited.action')}
            onPress={() =>
              navigation.dispatch(
                StackActions.replace('InviteFounder', {applicationId, nextRoute: 'Chat'}),
              )
            }
          />
        </EmptyView>
      );
    case 'open':
      return (
        <EmptyView
          icon="messages-square"
          title={t('emptyThread.title')}
          message={t(isFounder ? 'emptyThread.founder' : 'emptyThread.member', {name})}
        />
      );
  }
}

export function EmptyThreadView({thread}: EmptyThreadViewProps): ReactElement {
  const {tw} = useTheme();
  return (
    <ScrollView contentContainerStyle={tw`grow`}>
      <StatusExplanation thread={thread} />
    </ScrollView>
  );
}
