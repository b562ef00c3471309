import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useSearchChatsQuery, type ChatSearchResults} from '@core/api/generated';
import {QueryView} from '@core/api/QueryView';
import {EmptyView, SectionHeader} from '@shared/components';
import {useBottomInset} from '@shared/hooks/useBottomInset';
import {useDebouncedValue} from '@shared/hooks/useDebouncedValue';
import {useTheme} from '@shared/hooks/useTheme';
import type {StackRoutes} from '@shared/types/routes';

import {NoApplicationsView} from './NoApplicationsView';
import {ThreadRow} from './ThreadRow';

interface ChatSearchResultListProps {
  /** An empty text lists the newest applications. */
  searchText: string;
  onSelect: (params: StackRoutes['Chat']) => void;
}

export function ChatSearchResultList({
  searchText,
  onSelect,
}: ChatSearchResultListProps): ReactElement {
  const {t} = useTranslation('chats');
  const {tw} = useTheme();
  const paddingBottom = useBottomInset() + 8;
  const text = useDebouncedValue(searchText.trim());
  const query = useSearchChatsQuery({text});
  const emptyView = text ? (
    <EmptyView icon="search" title={t('noMatches.title')} message={t('noMatches.message')} />
  ) : (
    <NoApplicationsView />
  );

  function renderResults({nameMatches, messageMatches}: ChatSearchResults): ReactElement {
    const matches = [
      ...nameMatches.map(thread => ({thread, matchSequence: undefined})),
      ...messageMatches.map(thread => ({
        thread: {...thread, unreadCount: 0},
        matchSequence: thread.previewMessage?.sequence,
      })),
    ];
    return (
      <FlashList
        data={matches}
        keyExtractor={({thread, matchSequence}) => `${thread.id}:${matchSequence}`}
        renderItem={({item: {thread, matchSequence}, index}) => (
          <View style={tw`gap-2`}>
            {index === nameMatches.length && <SectionHeader title={t('messageMatches')} />}
            <ThreadRow
              thread={thread}
              onPress={() => onSelect({applicationId: thread.id, matchSequence})}
            />
          </View>
        )}
        ListEmptyComponent={emptyView}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[tw`grow px-4`, {paddingBottom}]}
      />
    );
  }

  // The previous results stay on screen while the next ones load.
  const results = query.error ? undefined : query.data;
  return <QueryView query={{...query, currentData: results}}>{renderResults}</QueryView>;
}
