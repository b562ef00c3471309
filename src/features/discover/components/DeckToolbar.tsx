import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {FilterSheet} from '@core/applications/FilterSheet';
import {selectActiveFilterCount, selectSort} from '@core/applications/reviewSlice';
import {useAppSelector} from '@core/store/hooks';
import {AppText, Chip} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';
import {useTheme} from '@shared/hooks/useTheme';
import {joinDetails} from '@shared/utils/text';

import {useDeckCounts} from '../hooks/useDeckCounts';

export function DeckToolbar(): ReactElement {
  const {t} = useTranslation(['discover', 'board']);
  const {tw} = useTheme();
  const counts = useDeckCounts();
  const sort = useAppSelector(selectSort);
  const activeFilterCount = useAppSelector(selectActiveFilterCount);
  const filterSheet = useDisclosure();
  const isFiltered = activeFilterCount > 0;
  const selection = joinDetails(t(`board:sorts.${sort}`), isFiltered && String(activeFilterCount));
  return (
    <View style={tw`mb-2 min-h-11 flex-row items-center gap-2 px-4`}>
      <View style={tw`flex-1`}>
        {counts && (
          <AppText variant="caption" color="secondary" numberOfLines={2}>
            <AppText variant="caption" weight="semibold">
              {t('newCount', {count: counts.newCount})}
            </AppText>
            {' · '}
            {t('decidedCount', {count: counts.takenCount + counts.passedCount})}
          </AppText>
        )}
      </View>
      <Chip
        icon="sliders-horizontal"
        label={selection}
        aria-label={t('sortAndFilter', {selection})}
        isSelected={isFiltered}
        onPress={filterSheet.onOpen}
      />
      <FilterSheet hasSort isOpen={filterSheet.isOpen} onClose={filterSheet.onClose} />
    </View>
  );
}
