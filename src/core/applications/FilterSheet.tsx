import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, Callout, Chip, Sheet, SwitchRow} from '@shared/components';
import {ROUNDS} from '@shared/constants/rounds.config';
import {useTheme} from '@shared/hooks/useTheme';

import {useGetFilterOptionsQuery} from '../api/generated';
import {useFund} from '../session/useFund';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {FilterGroup, MultiChoiceFilter} from './FilterGroup';
import {
  DECK_SORTS,
  filtersChanged,
  filtersCleared,
  selectActiveFilterCount,
  selectFilters,
  selectSort,
  sortChanged,
} from './reviewSlice';

const MIN_SCORES = [undefined, 50, 65, 75, 85];

function SortChoices(): ReactElement {
  const {t} = useTranslation('board');
  const dispatch = useAppDispatch();
  const selectedSort = useAppSelector(selectSort);
  return (
    <FilterGroup title={t('filters.sort')}>
      {DECK_SORTS.map(sort => (
        <Chip
          key={sort}
          label={t(`sorts.${sort}`)}
          isSelected={sort === selectedSort}
          onPress={() => dispatch(sortChanged(sort))}
        />
      ))}
    </FilterGroup>
  );
}

function ThesisSwitch(): ReactElement {
  const {t} = useTranslation('board');
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(selectFilters).fitsThesis ?? false;
  const thesis = useFund()?.thesis;
  const isThesisEmpty =
    thesis !== undefined &&
    Object.values(thesis)
      .flat()
      .every(part => part === null);
  return (
    <SwitchRow
      icon="target"
      title={t('filters.fitsThesis')}
      subtitle={isThesisEmpty ? t('filters.noThesis') : undefined}
      isOn={isOn}
      disabled={isThesisEmpty && !isOn}
      onChange={fitsThesis => dispatch(filtersChanged({fitsThesis: fitsThesis || undefined}))}
    />
  );
}

function FilterChoices(): ReactElement {
  const {t} = useTranslation(['board', 'common']);
  const dispatch = useAppDispatch();
  const filters = useAppSelector(selectFilters);
  const {data: options, isError, refetch} = useGetFilterOptionsQuery();
  const countries = options?.countries ?? [];
  return (
    <>
      <FilterGroup title={t('filters.score')}>
        {MIN_SCORES.map(minScore => (
          <Chip
            key={minScore ?? 0}
            label={minScore ? t('filters.minScore', {minScore}) : t('filters.anyScore')}
            isSelected={minScore === filters.minScore}
            onPress={() => dispatch(filtersChanged({minScore}))}
          />
        ))}
      </FilterGroup>
      <MultiChoiceFilter
        title={t('filters.sector')}
        options={options?.sectors ?? []}
        selectedValues={filters.sectors}
        onChange={sectors => dispatch(filtersChanged({sectors}))}
      />
      <MultiChoiceFilter
        title={t('filters.round')}
        options={ROUNDS}
        selectedValues={filters.rounds}
        getLabel={round => t(`common:rounds.${round}`)}
        onChange={rounds => dispatch(filtersChanged({rounds}))}
      />
      <MultiChoiceFilter
        title={t('filters.country')}
        options={countries.map(({code}) => code)}
        selectedValues={filters.countries}
        getLabel={value => countries.find(({code}) => code === value)?.name ?? value}
        onChange={codes => dispatch(filtersChanged({countries: codes}))}
      />
      {isError && !options && (
        <Callout tone="warning" message={t('filters.optionsFailed')}>
          <Button isCompact variant="plain" label={t('common:actions.retry')} onPress={refetch} />
        </Callout>
      )}
      <ThesisSwitch />
    </>
  );
}

interface FilterSheetProps {
  isOpen: boolean;
  onClose: () => void;
  hasSort?: boolean;
}

/** The filters of both the cards and the board. A choice applies at once. */
export function FilterSheet({isOpen, onClose, hasSort = false}: FilterSheetProps): ReactElement {
  const {t} = useTranslation(['board', 'common']);
  const {tw} = useTheme();
  const dispatch = useAppDispatch();
  const activeFilterCount = useAppSelector(selectActiveFilterCount);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(hasSort ? 'filters.titleWithSort' : 'filters.title')}>
      {hasSort && <SortChoices />}
      <FilterChoices />
      <View style={tw`flex-row gap-2.5`}>
        <Button
          variant="secondary"
          label={t('filters.clear')}
          disabled={activeFilterCount === 0}
          onPress={() => dispatch(filtersCleared())}
          style={tw`flex-1`}
        />
        <Button label={t('common:actions.done')} onPress={onClose} style={tw`flex-1`} />
      </View>
    </Sheet>
  );
}
