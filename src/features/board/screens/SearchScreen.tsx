import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Hint} from '@core/hints/Hint';
import {EmptyView, Screen, ScrollContent, SearchField} from '@shared/components';
import {LIMITS} from '@shared/constants/limits.config';
import {useDebouncedValue} from '@shared/hooks/useDebouncedValue';

import {SearchResultList} from '../components/SearchResultList';

export function SearchScreen(): ReactElement {
  const {t} = useTranslation('board');
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const searchField = (
    <Hint id="search" title={t('hints.search.title')} body={t('hints.search.body')}>
      <SearchField
        autoFocus
        label={t('search.label')}
        maxLength={LIMITS.nameLength}
        value={text}
        onChangeText={setText}
      />
    </Hint>
  );
  return (
    <Screen titleContent={searchField}>
      {searchText === '' ? (
        <ScrollContent>
          <EmptyView
            icon="search"
            title={t('search.promptTitle')}
            message={t('search.promptMessage')}
          />
        </ScrollContent>
      ) : (
        <SearchResultList text={searchText} />
      )}
    </Screen>
  );
}
