import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useMarkAllNotificationsReadMutation} from '@core/api/generated';
import {flattenPages} from '@core/api/paging';
import {QueryView} from '@core/api/QueryView';
import {Hint} from '@core/hints/Hint';
import {useToast} from '@core/toasts/useToast';
import {IconButton, Screen, SectionHeader} from '@shared/components';
import {useBottomInset} from '@shared/hooks/useBottomInset';
import {usePullToRefresh} from '@shared/hooks/usePullToRefresh';
import {useTheme} from '@shared/hooks/useTheme';

import {NoNotificationsView} from '../components/NoNotificationsView';
import {NotificationRow} from '../components/NotificationRow';
import {useUnreadNotificationCount} from '../hooks/useUnreadNotificationCount';
import {groupNotifications, type NotificationGroup} from '../services/groupNotifications';
import {useListNotificationPagesInfiniteQuery} from '../services/notificationPages';

function MarkAllReadButton(): ReactElement {
  const {t} = useTranslation('notifications');
  const {showError} = useToast();
  const unreadCount = useUnreadNotificationCount();
  const [markAllRead, {isLoading}] = useMarkAllNotificationsReadMutation();
  return (
    <Hint
      id="notifications"
      title={t('hints.notifications.title')}
      body={t('hints.notifications.body')}>
      <IconButton
        icon="check-check"
        label={t('markAllRead')}
        disabled={unreadCount === 0 || isLoading}
        onPress={() => markAllRead().unwrap().catch(showError)}
      />
    </Hint>
  );
}

export function NotificationsScreen(): ReactElement {
  const {t} = useTranslation('notifications');
  const {tw} = useTheme();
  const paddingBottom = useBottomInset() + 16;
  const query = useListNotificationPagesInfiniteQuery();
  const refreshProps = usePullToRefresh(query.refetch);

  function renderList(groups: NotificationGroup[]): ReactElement {
    return (
      <FlashList
        {...refreshProps}
        data={groups}
        keyExtractor={group => group.latest.id}
        renderItem={({item: group, index}) => (
          <View style={tw`gap-2 pb-2`}>
            {group.sectionTitle !== groups[index - 1]?.sectionTitle && (
              <SectionHeader title={group.sectionTitle} />
            )}
            <NotificationRow group={group} />
          </View>
        )}
        ListEmptyComponent={NoNotificationsView}
        maintainVisibleContentPosition={{disabled: true}}
        onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
        contentContainerStyle={[tw`grow px-4`, {paddingBottom}]}
      />
    );
  }

  return (
    <Screen title={t('title')} actions={<MarkAllReadButton />}>
      <QueryView query={query}>
        {({pages}) => renderList(groupNotifications(flattenPages(pages)))}
      </QueryView>
    </Screen>
  );
}
