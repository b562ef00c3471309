import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {flattenPages} from '@core/api/paging';
import {Screen, SectionHeader} from '@shared/components';
import {useBottomInset} from '@shared/hooks/useBottomInset';
import {usePullToRefresh} from '@shared/hooks/usePullToRefresh';
import {useTheme} from '@shared/hooks/useTheme';

import {ExportRows} from '../components/ExportRows';
import {ImportHistoryRow} from '../components/ImportHistoryRow';
import {ImportStartCard} from '../components/ImportStartCard';
import {ListPlaceholder} from '../components/ListPlaceholder';
import {useListImportPagesInfiniteQuery} from '../services/importsApi';

export function ImportExportScreen(): ReactElement {
  const {t} = useTranslation('imports');
  const {tw} = useTheme();
  const paddingBottom = useBottomInset() + 16;
  const query = useListImportPagesInfiniteQuery();
  const refreshProps = usePullToRefresh(query.refetch);

  return (
    <Screen title={t('title')}>
      <FlashList
        {...refreshProps}
        data={flattenPages(query.currentData?.pages ?? [])}
        keyExtractor={summary => summary.id}
        renderItem={({item}) => <ImportHistoryRow listedImport={item} />}
        ListHeaderComponent={
          <View style={tw`gap-3 pb-3 pt-1`}>
            <ImportStartCard />
            <SectionHeader title={t('export.title')} />
            <ExportRows />
            <SectionHeader title={t('history.title')} />
          </View>
        }
        ListEmptyComponent={<ListPlaceholder query={query} emptyMessage={t('history.empty')} />}
        maintainVisibleContentPosition={{disabled: true}}
        onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
        contentContainerStyle={[tw`px-4`, {paddingBottom}]}
      />
    </Screen>
  );
}
