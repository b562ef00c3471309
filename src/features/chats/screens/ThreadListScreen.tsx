import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Hint} from '@core/hints/Hint';
import {IconButton, Screen, SearchField} from '@shared/components';
import {LIMITS} from '@shared/constants/limits.config';
import {useTheme} from '@shared/hooks/useTheme';

import {ChatSearchResultList} from '../components/ChatSearchResultList';
import {ThreadList} from '../components/ThreadList';

export function ThreadListScreen(): ReactElement {
  const {t} = useTranslation('chats');
  const {tw} = useTheme();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const newChatButton = (
    <Hint id="chats" title={t('hints.chats.title')} body={t('hints.chats.body')}>
      <IconButton
        icon="square-pen"
        label={t('newChat')}
        onPress={() => navigation.navigate('NewChat')}
      />
    </Hint>
  );

  return (
    <Screen header="tab" title={t('title')} actions={newChatButton}>
      <SearchField
        label={t('searchLabel')}
        value={searchText}
        maxLength={LIMITS.nameLength}
        onChangeText={setSearchText}
        style={tw`px-4 pb-3`}
      />
      {searchText.trim() ? (
        <ChatSearchResultList
          searchText={searchText}
          onSelect={params => navigation.navigate('Chat', params)}
        />
      ) : (
        <ThreadList />
      )}
    </Screen>
  );
}
