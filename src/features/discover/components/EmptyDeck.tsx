import {useNavigation} from '@react-navigation/native';
import compact from 'lodash-es/compact';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {filtersCleared, selectActiveFilterCount} from '@core/applications/reviewSlice';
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

interface EmptyDeckProps {
  onRefresh: () => unknown;
}

export function EmptyDeck({onRefresh}: EmptyDeckProps): ReactElement {
  const {t} = useTranslation(['discover', 'board']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const counts = useDeckCounts();
  const isFiltered = useAppSelector(selectActiveFilterCount) > 0;
  const message = compact([counts && describeDecisions(counts), t('empty.message')]).join(' ');
  return (
    <ScrollContent onRefresh={onRefresh}>
      {isFiltered ? (
        <EmptyView
          icon="sliders-horizontal"
          title={t('empty.title')}
          message={t('empty.filteredMessage')}>
          <Button label={t('board:filters.clear')} onPress={() => dispatch(filtersCleared())} />
        </EmptyView>
      ) : (
        <EmptyView icon="check" tone="success" title={t('empty.title')} message={message}>
          <Button label={t('empty.openBoard')} onPress={() => openTab('Board')} />
          <Button
            variant="plain"
            label={t('empty.shareLink')}
            onPress={() => navigation.navigate('ShareFormLink')}
          />
        </EmptyView>
      )}
    </ScrollContent>
  );
}
