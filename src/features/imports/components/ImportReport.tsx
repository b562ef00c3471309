import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ImportDetail, RowReport} from '@core/api/generated';
import {Badge, Button, Screen, SegmentedControl} from '@shared/components';
import {useOpenTab} from '@shared/hooks/useOpenTab';
import {usePullToRefresh} from '@shared/hooks/usePullToRefresh';
import {useTheme} from '@shared/hooks/useTheme';

import {useListImportRowPagesInfiniteQuery} from '../services/importsApi';
import {ListPlaceholder} from './ListPlaceholder';
import {ReportSummary} from './ReportSummary';
import {RowReportCard} from './RowReportCard';

const FILTERS = ['all', 'problems', 'duplicates'] as const;
const OUTCOME_TONES = {
  created: 'success',
  duplicate: 'primary',
  skipped: 'warning',
  removed: 'neutral',
} as const;

function ReportRow({row}: {row: RowReport}): ReactElement {
  const {t} = useTranslation('imports');
  const {tw} = useTheme();
  const navigation = useNavigation();
  const {applicationId} = row;
  const outcome = row.outcome === 'created' && !applicationId ? 'removed' : row.outcome;
  return (
    <View style={tw`pb-2`}>
      <RowReportCard
        row={row}
        badge={<Badge label={t(`report.outcomes.${outcome}`)} tone={OUTCOME_TONES[outcome]} />}
        onPress={
          applicationId ? () => navigation.navigate('Application', {applicationId}) : undefined
        }
      />
    </View>
  );
}

function DealFlowLinks(): ReactElement {
  const {t} = useTranslation('imports');
  const {tw} = useTheme();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  return (
    <View style={tw`flex-row gap-2`}>
      <Button variant="secondary" label={t('report.openBoard')} onPress={() => openTab('Board')} />
      <Button
        label={t('report.openCards')}
        onPress={() =>
          navigation.navigate('Tabs', {screen: 'Discover', params: {mode: 'cards'}}, {pop: true})
        }
        style={tw`flex-1`}
      />
    </View>
  );
}

interface ImportReportProps {
  detail: ImportDetail;
}

export function ImportReport({detail}: ImportReportProps): ReactElement {
  const {t} = useTranslation('imports');
  const {tw} = useTheme();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>(
    detail.problemRowCount > 0 && detail.state !== 'undone' ? 'problems' : 'all',
  );
  const query = useListImportRowPagesInfiniteQuery({importId: detail.id, filter});
  const refreshProps = usePullToRefresh(query.refetch);

  return (
    <Screen title={detail.fileName} footer={<DealFlowLinks />}>
      <FlashList
        {...refreshProps}
        data={query.currentData?.pages.flatMap(page => page.items) ?? []}
        keyExtractor={row => String(row.rowNumber)}
        renderItem={({item}) => <ReportRow row={item} />}
        ListHeaderComponent={
          <View style={tw`gap-3 pb-3 pt-1`}>
            <ReportSummary detail={detail} />
            <SegmentedControl
              options={FILTERS.map(value => ({value, label: t(`report.filters.${value}`)}))}
              value={filter}
              onChange={setFilter}
            />
          </View>
        }
        ListEmptyComponent={
          <ListPlaceholder query={query} emptyMessage={t(`report.empty.${filter}`)} />
        }
        maintainVisibleContentPosition={{disabled: true}}
        onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
        contentContainerStyle={tw`px-4 pb-2`}
      />
    </Screen>
  );
}
