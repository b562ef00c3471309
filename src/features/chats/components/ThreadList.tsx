import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ThreadSummary} from '@core/api/generated';
import {flattenPages} from '@core/api/paging';
import {QueryView} from '@core/api/QueryView';
import {chatApi} from '@core/chats/chatApi';
import {useDraft} from '@core/drafts/useDraft';
import {getThreadKey} from '@core/offlineQueue/operations/messageOperations';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {Button, EmptyView} from '@shared/components';
import {usePullToRefresh} from '@shared/hooks/usePullToRefresh';
import {useTheme} from '@shared/hooks/useTheme';

import {useUnsentMessages} from '../hooks/useUnsentMessages';
import {ThreadRow} from './ThreadRow';

interface ListedThreadProps {
  thread: ThreadSummary;
}

/** Previews the user's draft or unsent message in place of the thread's last message. */
function ListedThread({thread}: ListedThreadProps): ReactElement {
  const navigation = useNavigation();
  const [draftText] = useDraft(getThreadKey(thread.id));
  const unsentMessages = useUnsentMessages(thread.id);
  return (
    <ThreadRow
      thread={thread}
      message={unsentMessages.at(-1)}
      draftText={draftText.trim()}
      onPress={() => navigation.navigate('Chat', {applicationId: thread.id})}
    />
  );
}

export function ThreadList(): ReactElement {
  const {t} = useTranslation('chats');
  const {tw} = useTheme();
  const navigation = useNavigation();
  const isFounder = useCurrentUser().role === 'founder';
  const query = chatApi.useListThreadPagesInfiniteQuery();
  const refreshProps = usePullToRefresh(query.refetch);
  const emptyView = (
    <EmptyView
      icon="message-circle"
      title={t('empty.title')}
      message={t(isFounder ? 'empty.founder' : 'empty.member')}>
      <Button label={t('empty.action')} onPress={() => navigation.navigate('NewChat')} />
    </EmptyView>
  );

  return (
    <QueryView query={query}>
      {({pages}) => (
        <FlashList
          {...refreshProps}
          data={flattenPages(pages)}
          keyExtractor={thread => thread.id}
          renderItem={({item}) => <ListedThread thread={item} />}
          ListEmptyComponent={emptyView}
          maintainVisibleContentPosition={{disabled: true}}
          onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={tw`grow px-4 pb-2`}
        />
      )}
    </QueryView>
  );
}
