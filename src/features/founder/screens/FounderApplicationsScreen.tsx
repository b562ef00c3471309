import {useNavigation} from '@react-navigation/native';
import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {FounderApplicationSummary} from '@core/api/generated';
import {QueryView} from '@core/api/QueryView';
import {Hint} from '@core/hints/Hint';
import {useNextMeetings} from '@features/calendar';
import {NotificationBell} from '@features/notifications';
import {Button, Screen} from '@shared/components';
import {usePullToRefresh} from '@shared/hooks/usePullToRefresh';
import {useTheme} from '@shared/hooks/useTheme';

import {AttentionList} from '../components/AttentionList';
import {CardsSkeleton} from '../components/CardsSkeleton';
import {FundCard} from '../components/FundCard';
import {NoApplicationsView} from '../components/NoApplicationsView';
import {useOwnApplications} from '../hooks/useOwnApplications';

const SKELETON_HEIGHTS = [134, 134, 134];

export function FounderApplicationsScreen(): ReactElement {
  const {t} = useTranslation(['founder', 'common']);
  const {tw} = useTheme();
  const navigation = useNavigation();
  const query = useOwnApplications();
  const nextMeetings = useNextMeetings();
  const refreshProps = usePullToRefresh(query.refetch);
  const hasSeveralCompanies = new Set(query.currentData?.map(({name}) => name)).size > 1;

  function renderCard({item, index}: ListRenderItemInfo<FounderApplicationSummary>): ReactElement {
    return (
      <Hint
        id="founderApplications"
        title={t('hints.founderApplications.title')}
        body={t('hints.founderApplications.body')}
        isEnabled={index === 0}
        style={tw`mb-3`}>
        <FundCard
          application={item}
          nextMeeting={nextMeetings[item.id]}
          showsCompany={hasSeveralCompanies}
        />
      </Hint>
    );
  }

  function renderList(applications: FounderApplicationSummary[]): ReactElement {
    if (applications.length === 0) {
      return <NoApplicationsView refetch={query.refetch} />;
    }
    return (
      <FlashList
        {...refreshProps}
        data={applications}
        keyExtractor={({id}) => id}
        renderItem={renderCard}
        maintainVisibleContentPosition={{disabled: true}}
        onEndReached={query.fetchNextPage}
        ListHeaderComponent={
          <AttentionList applications={applications.filter(({stage}) => stage !== 'passed')} />
        }
        ListFooterComponent={
          <Button
            variant="tinted"
            icon="plus"
            label={t('apply.title')}
            onPress={() => navigation.navigate('ApplyToFund')}
          />
        }
        contentContainerStyle={tw`px-4 pb-4 pt-1`}
      />
    );
  }

  return (
    <Screen header="tab" title={t('common:tabs.Applications')} actions={<NotificationBell />}>
      <QueryView query={query} skeleton={<CardsSkeleton cardHeights={SKELETON_HEIGHTS} />}>
        {renderList}
      </QueryView>
    </Screen>
  );
}
