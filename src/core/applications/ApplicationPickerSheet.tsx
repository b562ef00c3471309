import {skipToken} from '@reduxjs/toolkit/query';
import sortBy from 'lodash-es/sortBy';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {AppText, Icon, ListRow, Logo, SearchField, Sheet} from '@shared/components';
import {LIMITS} from '@shared/constants/limits.config';
import {useDebouncedValue} from '@shared/hooks/useDebouncedValue';
import {useTheme} from '@shared/hooks/useTheme';
import {normalizeSearchText} from '@shared/utils/search';

import {getErrorMessage} from '../api/errors';
import {useSearchApplicationsQuery, type ApplicationCard} from '../api/generated';
import {useCardList} from './useCardList';

const STAGE_PRIORITIES = {in_review: 0, pipeline: 0, portfolio: 1, new: 2, passed: 3};

interface ApplicationPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  selectedId?: string | null;
  onSelect: (card: ApplicationCard | null) => void;
}

interface ApplicationOptionsProps extends ApplicationPickerSheetProps {
  recentList: ReturnType<typeof useCardList>;
}

function ApplicationOptions({
  recentList,
  selectedId,
  onSelect,
  onClose,
}: ApplicationOptionsProps): ReactElement {
  const {t} = useTranslation(['calendar', 'common']);
  const {colors, tw} = useTheme();
  const [searchText, setSearchText] = useState('');
  const text = useDebouncedValue(searchText.trim());
  const search = useSearchApplicationsQuery(text ? {text} : skipToken);
  const {error, isFetching} = text ? search : recentList;
  // Until the server answers, and offline, the recently moved applications are searched by name.
  const cards =
    search.currentData?.items ??
    sortBy(recentList.currentData, ({stage}) => STAGE_PRIORITIES[stage]).filter(({name}) =>
      normalizeSearchText(name).includes(normalizeSearchText(text)),
    );

  function selectCard(card: ApplicationCard | null): void {
    onClose();
    onSelect(card);
  }

  return (
    <>
      <SearchField
        label={t('picker.search')}
        value={searchText}
        maxLength={LIMITS.nameLength}
        onChangeText={setSearchText}
      />
      <View style={tw`min-h-64`}>
        {selectedId && !text ? (
          <ListRow
            icon="unlink"
            tone="neutral"
            title={t('picker.none')}
            trailing={null}
            onPress={() => selectCard(null)}
          />
        ) : null}
        {cards.map(card => (
          <ListRow
            key={card.id}
            leading={<Logo name={card.name} url={card.logoUrl} size={36} />}
            title={card.name}
            subtitle={t('picker.status', {
              stage: t(`common:stages.${card.stage}`),
              score: card.scoreTotal,
            })}
            isSelected={card.id === selectedId}
            trailing={card.id === selectedId && <Icon name="check" color="primary" />}
            onPress={() => selectCard(card)}
          />
        ))}
        {cards.length === 0 && isFetching && <ActivityIndicator color={colors.secondary} />}
        {cards.length === 0 && !isFetching && (
          <AppText color="secondary">
            {error ? getErrorMessage(error) : t('common:noMatches')}
          </AppText>
        )}
      </View>
    </>
  );
}

/** Chooses one of the fund's applications, or none. */
export function ApplicationPickerSheet(props: ApplicationPickerSheetProps): ReactElement {
  const {t} = useTranslation('calendar');
  // Loaded while the sheet is closed, so that it opens at its full height.
  const recentList = useCardList({sort: 'recently_moved'});
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={t('picker.title')}>
      <ApplicationOptions {...props} recentList={recentList} />
    </Sheet>
  );
}
