import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGetApplicationQuery} from '@core/api/generated';
import {QueryView} from '@core/api/QueryView';
import {Button, EmptyView, Screen} from '@shared/components';
import type {ScreenProps} from '@shared/types/routes';

import {CardsSkeleton} from '../components/CardsSkeleton';
import {ProposalForm} from '../components/ProposalForm';

export function ProposeTimesScreen({route, navigation}: ScreenProps<'ProposeTimes'>): ReactElement {
  const {t} = useTranslation('calendar');
  const {applicationId} = route.params;
  const query = useGetApplicationQuery({applicationId});

  if (query.currentData?.isPrivate === false) {
    return <ProposalForm card={query.currentData} />;
  }
  // Straight after an invitation, the cached application is still private.
  const currentData = query.isFetching ? undefined : query.currentData;
  return (
    <Screen header="close" title={t('propose.title')}>
      <QueryView query={{...query, currentData}} skeleton={<CardsSkeleton />}>
        {({name}) => (
          <EmptyView
            icon="lock"
            title={t('propose.privateTitle')}
            message={t('propose.privateMessage', {name})}>
            <Button
              label={t('propose.inviteFounder')}
              onPress={() =>
                navigation.replace('InviteFounder', {applicationId, nextRoute: 'ProposeTimes'})
              }
            />
          </EmptyView>
        )}
      </QueryView>
    </Screen>
  );
}
