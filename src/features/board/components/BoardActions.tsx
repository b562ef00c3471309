import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {FilterSheet} from '@core/applications/FilterSheet';
import {
  boardScopeChanged,
  selectActiveFilterCount,
  selectBoardScope,
} from '@core/applications/reviewSlice';
import {useAppDispatch, useAppSelector} from '@core/store/hooks';
import {IconButton, SegmentedControl} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';

const BOARD_SCOPES = ['all', 'mine'] as const;

export function BoardActions(): ReactElement {
  const {t} = useTranslation(['board', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const scope = useAppSelector(selectBoardScope);
  const activeFilterCount = useAppSelector(selectActiveFilterCount);
  const isFiltered = activeFilterCount > 0;
  const filterSheet = useDisclosure();
  return (
    <>
      <SegmentedControl
        isCompact
        options={BOARD_SCOPES.map(value => ({value, label: t(`scopes.${value}`)}))}
        value={scope}
        onChange={value => dispatch(boardScopeChanged(value))}
      />
      <IconButton
        icon="sliders-horizontal"
        variant={isFiltered ? 'primary' : 'secondary'}
        label={
          isFiltered ? t('filters.activeLabel', {count: activeFilterCount}) : t('filters.title')
        }
        onPress={filterSheet.onOpen}
      />
      <IconButton
        icon="search"
        label={t('common:actions.search')}
        onPress={() => navigation.navigate('Search')}
      />
      <FilterSheet isOpen={filterSheet.isOpen} onClose={filterSheet.onClose} />
    </>
  );
}
