import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ThreadDetail} from '@core/api/generated';
import {QueryView} from '@core/api/QueryView';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {IconButton, Screen} from '@shared/components';
import type {ScreenProps} from '@shared/types/routes';

import {EmptyThreadView} from '../components/EmptyThreadView';
import {MessageComposer} from '../components/MessageComposer';
import {MessageList} from '../components/MessageList';
import {ThreadSkeleton} from '../components/ThreadSkeleton';
import {ThreadTitle} from '../components/ThreadTitle';
import {useThread} from '../hooks/useThread';
import {useThreadMessages} from '../hooks/useThreadMessages';

function ThreadContent({navigation, route}: ScreenProps<'Chat'>): ReactElement {
  const {applicationId, matchSequence} = route.params;
  const {t} = useTranslation('chats');
  const isMember = useCurrentUser().role !== 'founder';
  const threadQuery = useThread(applicationId);
  const messagesQuery = useThreadMessages(applicationId);
  const thread = threadQuery.currentData;
  const scheduleButton = (
    <IconButton
      icon="calendar-plus"
      label={t('schedule')}
      onPress={() => navigation.navigate('MeetingForm', {applicationId})}
    />
  );

  function renderMessages(loadedThread: ThreadDetail): ReactElement {
    return (
      <QueryView query={messagesQuery} skeleton={<ThreadSkeleton />}>
        {messages =>
          messages.length === 0 ? (
            <EmptyThreadView thread={loadedThread} />
          ) : (
            <MessageList
              thread={loadedThread}
              messages={messages}
              olderMessages={messagesQuery.olderMessages}
              unreadSequence={threadQuery.initialUnreadSequence}
              matchSequence={matchSequence}
            />
          )
        }
      </QueryView>
    );
  }

  return (
    <Screen
      titleContent={thread && <ThreadTitle thread={thread} />}
      actions={thread && isMember && scheduleButton}
      footer={thread?.status === 'open' && <MessageComposer thread={thread} />}>
      <QueryView query={threadQuery} skeleton={<ThreadSkeleton />}>
        {renderMessages}
      </QueryView>
    </Screen>
  );
}

export function ThreadScreen(props: ScreenProps<'Chat'>): ReactElement {
  // A banner for another chat changes the params of this screen instead of pushing a new one.
  return <ThreadContent key={props.route.params.applicationId} {...props} />;
}
