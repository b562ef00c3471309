import {useNavigation} from '@react-navigation/native';
import compact from 'lodash-es/compact';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  filtersCleared,
  selectActiveFilterCount,
  selectFilters,
} from '@core/applications/reviewSlice';
import {useBoardSummary} from '@core/applications/useBoardSummary';
import {useAppDispatch, useAppSelector} from '@core/store/hooks';
import {Button, EmptyView, ScrollContent} from '@shared/components';
import {useOpenTab} from '@shared/hooks/useOpenTab';
import {i18n} from '@shared/i18n';

import {useDeckCounts} from '../hooks/useDeckCounts';
import type {DecisionCounts} from '../services/todayDecisions';

function describeDecisions({takenCount, passedCount}: DecisionCounts): string | null {
  if (takenCount > 0 && passedCount > 0) {
    return i18n.t('discover:empty.tookAndPassed', {takenCount, passedCount});
  }
  if (takenCount > 0) {
    return i18n.t('discover:empty.took', {takenCount});
  }
  return passedCount > 0 ? i18n.t('discover:empty.passed', {passedCount}) : null;
}

function FilteredView(): ReactElement {
  const {t} = useTranslation(['discover', 'board']);
  const dispatch = useAppDispatch();
  return (
    <EmptyView
      icon="sliders-horizontal"
      title={t('empty.title')}
      message={t('empty.filteredMessage')}>
      <Button label={t('board:filters.clear')} onPress={() => dispatch(filtersCleared())} />
    </EmptyView>
  );
}

function EmptyFundView(): ReactElement {
  const {t} = useTranslation(['discover', 'board']);
  const navigation = useNavigation();
  return (
    <EmptyView icon="inbox" title={t('empty.title')} message={t('empty.emptyFundMessage')}>
      <Button label={t('empty.shareLink')} onPress={() => navigation.navigate('ShareFormLink')} />
      <Button
        variant="plain"
        label={t('board:addDeal')}
        onPress={() => navigation.navigate('DealForm')}
      />
    </EmptyView>
  );
}

function AllDecidedView(): ReactElement {
  const {t} = useTranslation('discover');
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const counts = useDeckCounts();
  const message = compact([counts && describeDecisions(counts), t('empty.message')]).join(' ');
  return (
    <EmptyView icon="check" tone="success" title={t('empty.title')} message={message}>
      <Button label={t('empty.openBoard')} onPress={() => openTab('Board')} />
      <Button
        variant="plain"
        label={t('empty.shareLink')}
        onPress={() => navigation.navigate('ShareFormLink')}
      />
    </EmptyView>
  );
}

function EmptyDeckContent(): ReactElement {
  const isFiltered = useAppSelector(selectActiveFilterCount) > 0;
  const summary = useBoardSummary(useAppSelector(selectFilters));
  if (isFiltered) {
    return <FilteredView />;
  }
  return summary?.totals.length === 0 ? <EmptyFundView /> : <AllDecidedView />;
}

interface EmptyDeckProps {
  onRefresh: () => unknown;
}

export function EmptyDeck({onRefresh}: EmptyDeckProps): ReactElement {
  return (
    <ScrollContent onRefresh={onRefresh}>
      <EmptyDeckContent />
    </ScrollContent>
  );
}
