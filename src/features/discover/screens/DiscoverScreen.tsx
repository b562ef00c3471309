import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {CardListQuery} from '@core/applications/cardList';
import {selectFilters, selectSort} from '@core/applications/reviewSlice';
import {Hint} from '@core/hints/Hint';
import {useAppSelector} from '@core/store/hooks';
import {FeedPager} from '@features/feed';
import {IconButton, Screen, SegmentedControl} from '@shared/components';
import {ScreenHeader} from '@shared/components/ScreenHeader';

import {Deck} from '../components/Deck';
import {DeckToolbar} from '../components/DeckToolbar';
import {DISCOVER_MODES, useDiscoverMode} from '../hooks/useDiscoverMode';

export function DiscoverScreen(): ReactElement {
  const {t} = useTranslation(['discover', 'common']);
  const navigation = useNavigation();
  const [mode, setMode] = useDiscoverMode();
  const sort = useAppSelector(selectSort);
  const filters = useAppSelector(selectFilters);
  const query = useMemo<CardListQuery>(() => ({...filters, stage: 'new', sort}), [filters, sort]);
  const title = t('common:tabs.Discover');
  const modeToggle = (
    <Hint id="discover" title={t('hints.discover.title')} body={t('hints.discover.body')}>
      <SegmentedControl
        isCompact
        isOverMedia={mode === 'feed'}
        options={DISCOVER_MODES.map(value => ({value, label: t(`modes.${value}`)}))}
        value={mode}
        onChange={setMode}
      />
    </Hint>
  );

  if (mode === 'feed') {
    const header = <ScreenHeader header="tab" title={title} actions={modeToggle} />;
    return <FeedPager header={header} onOpenCards={() => setMode('cards')} />;
  }
  return (
    <Screen
      header="tab"
      title={title}
      actions={
        <>
          {modeToggle}
          <IconButton
            icon="search"
            label={t('common:actions.search')}
            onPress={() => navigation.navigate('Search')}
          />
        </>
      }>
      <DeckToolbar />
      {/* The key releases the top card when the user changes the sort or the filters. */}
      <Deck key={JSON.stringify(query)} query={query} />
    </Screen>
  );
}
