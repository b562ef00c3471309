import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useSearchApplicationsQuery, type ApplicationCard} from '@core/api/generated';
import {QueryView} from '@core/api/QueryView';
import {describeCompany} from '@core/applications/cardText';
import {useCurrentCard} from '@core/applications/useCurrentCard';
import {useOpenApplication} from '@core/applications/useOpenApplication';
import {AppText, Badge, Button, Card, EmptyView} from '@shared/components';
import {useBottomInset} from '@shared/hooks/useBottomInset';
import {usePullToRefresh} from '@shared/hooks/usePullToRefresh';
import {useTheme} from '@shared/hooks/useTheme';

import {STAGE_STYLES} from '../services/stageStyles';
import {CompanyRow} from './CompanyRow';
import {SCROLL_ANCHORING} from './PagedCardList';

interface SearchResultProps {
  result: ApplicationCard;
}

function SearchResult({result}: SearchResultProps): ReactElement {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const card = useCurrentCard(result);
  const openApplication = useOpenApplication(card.id);
  return (
    <Card onPress={openApplication} style={tw`mb-2 p-3`}>
      <CompanyRow
        card={card}
        subtitle={describeCompany(card)}
        badge={<Badge tone={STAGE_STYLES[card.stage].tone} label={t(`stages.${card.stage}`)} />}
      />
    </Card>
  );
}

interface SearchResultListProps {
  text: string;
}

export function SearchResultList({text}: SearchResultListProps): ReactElement {
  const {t} = useTranslation('board');
  const {tw} = useTheme();
  const navigation = useNavigation();
  const paddingBottom = useBottomInset() + 8;
  const query = useSearchApplicationsQuery({text});
  const refreshProps = usePullToRefresh(query.refetch);
  // The previous text's results stay while the next ones load, so that typing does not flicker.
  const currentData = query.isFetching ? query.data : query.currentData;

  function renderCaption(caption: string): ReactElement {
    return (
      <AppText variant="caption" color="secondary" style={tw`px-1 pb-2.5 pt-1`}>
        {caption}
      </AppText>
    );
  }

  return (
    <QueryView query={{...query, currentData}}>
      {({items, isApproximate, hasMore}) => (
        <FlashList
          // Different results start at the top.
          key={items[0]?.id}
          data={items}
          keyExtractor={card => card.id}
          renderItem={({item}) => <SearchResult result={item} />}
          ListHeaderComponent={
            isApproximate && items.length > 0 ? renderCaption(t('search.approximate')) : null
          }
          ListFooterComponent={hasMore ? renderCaption(t('search.hasMore')) : null}
          ListEmptyComponent={
            <EmptyView
              icon="search-x"
              title={t('search.emptyTitle')}
              message={t('search.emptyMessage', {text})}>
              <Button
                label={t('addDeal')}
                onPress={() => navigation.navigate('DealForm', {name: text})}
              />
            </EmptyView>
          }
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          contentContainerStyle={{...tw`px-4 pt-1`, paddingBottom}}
          {...refreshProps}
        />
      )}
    </QueryView>
  );
}
