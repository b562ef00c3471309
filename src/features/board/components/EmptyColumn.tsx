import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  boardScopeChanged,
  filtersCleared,
  selectActiveFilterCount,
  selectBoardScope,
} from '@core/applications/reviewSlice';
import {useAppDispatch, useAppSelector} from '@core/store/hooks';
import {Button, EmptyView} from '@shared/components';

import type {BoardStage} from '../services/boardLayout';
import {STAGE_STYLES} from '../services/stageStyles';

interface EmptyColumnProps {
  stage: BoardStage;
}

export function EmptyColumn({stage}: EmptyColumnProps): ReactElement {
  const {t} = useTranslation('board');
  const dispatch = useAppDispatch();
  const isFiltered = useAppSelector(selectActiveFilterCount) > 0;
  const scope = useAppSelector(selectBoardScope);
  const viewProps = {icon: STAGE_STYLES[stage].icon, title: t('emptyColumn.title')};

  if (isFiltered) {
    return (
      <EmptyView {...viewProps} message={t('emptyColumn.filtered')}>
        <Button
          variant="tinted"
          label={t('filters.clear')}
          onPress={() => dispatch(filtersCleared())}
        />
      </EmptyView>
    );
  }
  if (scope === 'mine') {
    return (
      <EmptyView {...viewProps} message={t('emptyColumn.mine')}>
        <Button
          variant="tinted"
          label={t('emptyColumn.showAll')}
          onPress={() => dispatch(boardScopeChanged('all'))}
        />
      </EmptyView>
    );
  }
  return <EmptyView {...viewProps} message={t(`emptyColumn.${stage}`)} />;
}
