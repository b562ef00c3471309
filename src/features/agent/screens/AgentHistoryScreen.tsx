import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useListConversationPagesInfiniteQuery} from '@core/agent/agentApi';
import type {AgentConversation} from '@core/api/generated';
import {flattenPages} from '@core/api/paging';
import {QueryView} from '@core/api/QueryView';
import {Hint} from '@core/hints/Hint';
import {Button, EmptyView, Screen} from '@shared/components';
import {useBottomInset} from '@shared/hooks/useBottomInset';
import {useOpenTab} from '@shared/hooks/useOpenTab';
import {usePullToRefresh} from '@shared/hooks/usePullToRefresh';
import {useTheme} from '@shared/hooks/useTheme';

import {ConversationRow} from '../components/ConversationRow';

function NoConversationsView(): ReactElement {
  const {t} = useTranslation('agent');
  const openTab = useOpenTab();
  return (
    <EmptyView icon="history" title={t('history.emptyTitle')} message={t('history.emptyMessage')}>
      <Button label={t('history.emptyAction')} onPress={() => openTab('Agent')} />
    </EmptyView>
  );
}

export function AgentHistoryScreen(): ReactElement {
  const {t} = useTranslation('agent');
  const {tw} = useTheme();
  const paddingBottom = useBottomInset() + 16;
  const query = useListConversationPagesInfiniteQuery();
  const refreshProps = usePullToRefresh(query.refetch);

  function renderRow(conversation: AgentConversation, index: number): ReactElement {
    const row = <ConversationRow conversation={conversation} />;
    return index > 0 ? (
      row
    ) : (
      <Hint
        id="agentHistory"
        title={t('hints.agentHistory.title')}
        body={t('hints.agentHistory.body')}>
        {row}
      </Hint>
    );
  }

  return (
    <Screen title={t('history.title')}>
      <QueryView query={query}>
        {({pages}) => (
          <FlashList
            {...refreshProps}
            data={flattenPages(pages)}
            keyExtractor={conversation => conversation.id}
            renderItem={({item, index}) => renderRow(item, index)}
            ListEmptyComponent={NoConversationsView}
            maintainVisibleContentPosition={{disabled: true}}
            onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
            contentContainerStyle={{...tw`grow px-4 pt-1`, paddingBottom}}
          />
        )}
      </QueryView>
    </Screen>
  );
}
