import {FlashList} from '@shopify/flash-list';
import range from 'lodash-es/range';
import type {ReactElement} from 'react';
import {View, type ViewStyle} from 'react-native';

import {api, type ApplicationCard} from '@core/api/generated';
import {QueryView} from '@core/api/QueryView';
import type {CardListQuery} from '@core/applications/cardList';
import {useCardList} from '@core/applications/useCardList';
import {useAppDispatch} from '@core/store/hooks';
import {Card, Skeleton} from '@shared/components';
import {usePullToRefresh} from '@shared/hooks/usePullToRefresh';
import {useTheme} from '@shared/hooks/useTheme';

// With the default, a card that arrives at the top would be inserted out of view.
export const SCROLL_ANCHORING = {disabled: true};

interface CardListSkeletonProps {
  rowCount: number;
  style?: ViewStyle;
}

function CardListSkeleton({rowCount, style}: CardListSkeletonProps): ReactElement {
  const {tw} = useTheme();
  return (
    <Skeleton style={[tw`shrink gap-2 overflow-hidden`, style]}>
      {range(rowCount).map(index => (
        <Card key={index} style={tw`gap-3 p-3`}>
          <View style={tw`flex-row items-center gap-2.5`}>
            <View style={tw`size-10 rounded-xl bg-muted`} />
            <View style={tw`flex-1 gap-2`}>
              <View style={tw`h-3.5 w-1/2 rounded-full bg-muted`} />
              <View style={tw`h-3 w-3/4 rounded-full bg-muted`} />
            </View>
            <View style={tw`size-10 rounded-full border-4 border-muted`} />
          </View>
          <View style={tw`h-6 w-28 rounded-full bg-muted`} />
        </Card>
      ))}
    </Skeleton>
  );
}

interface PagedCardListProps {
  query: CardListQuery;
  contentStyle: ViewStyle;
  emptyView: ReactElement;
  renderCard: (card: ApplicationCard, index: number) => ReactElement;
}

export function PagedCardList({
  query,
  contentStyle,
  emptyView,
  renderCard,
}: PagedCardListProps): ReactElement {
  const dispatch = useAppDispatch();
  const list = useCardList(query);
  const refreshProps = usePullToRefresh(() => {
    dispatch(api.util.invalidateTags(['boardSummary']));
    return list.refetch();
  });
  const nextPageView = (
    <QueryView
      query={{error: list.error, isFetching: list.isFetching, refetch: list.fetchNextPage}}
      skeleton={<CardListSkeleton rowCount={1} />}>
      {() => null}
    </QueryView>
  );
  return (
    <QueryView query={list} skeleton={<CardListSkeleton rowCount={5} style={contentStyle} />}>
      {cards => (
        <FlashList
          data={cards}
          keyExtractor={card => card.id}
          renderItem={({item, index}) => renderCard(item, index)}
          ListEmptyComponent={list.hasNextPage ? null : emptyView}
          ListFooterComponent={list.hasNextPage ? nextPageView : null}
          onEndReached={list.hasNextPage ? () => list.fetchNextPage() : undefined}
          onEndReachedThreshold={2}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={contentStyle}
          {...refreshProps}
        />
      )}
    </QueryView>
  );
}
