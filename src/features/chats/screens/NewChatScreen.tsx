import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Hint} from '@core/hints/Hint';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {Screen, SearchField} from '@shared/components';
import {LIMITS} from '@shared/constants/limits.config';
import {useTheme} from '@shared/hooks/useTheme';
import type {ScreenProps} from '@shared/types/routes';

import {ChatSearchResultList} from '../components/ChatSearchResultList';

export function NewChatScreen({navigation}: ScreenProps<'NewChat'>): ReactElement {
  const {t} = useTranslation('chats');
  const {tw} = useTheme();
  const isFounder = useCurrentUser().role === 'founder';
  const [searchText, setSearchText] = useState('');
  return (
    <Screen header="close" title={t('newChat')}>
      <Hint
        id="newChat"
        title={t('hints.newChat.title')}
        body={t('hints.newChat.body')}
        style={tw`mx-4 mb-3`}>
        <SearchField
          label={t(isFounder ? 'searchFunds' : 'searchStartups')}
          value={searchText}
          maxLength={LIMITS.nameLength}
          onChangeText={setSearchText}
        />
      </Hint>
      <ChatSearchResultList
        searchText={searchText}
        onSelect={params => navigation.replace('Chat', params)}
      />
    </Screen>
  );
}
