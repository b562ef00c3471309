import type {ReactElement} from 'react';
import {View} from 'react-native';

import {QueryView} from '@core/api/QueryView';
import {selectIsOffline} from '@core/connection/connectionSlice';
import {useAppSelector} from '@core/store/hooks';
import {Screen, Skeleton} from '@shared/components';
import type {ScreenHeaderProps} from '@shared/components/ScreenHeader';
import {useTheme} from '@shared/hooks/useTheme';

import {ConversationContext, useConversationState} from '../hooks/useConversation';
import {Greeting} from './Greeting';
import {PromptComposer} from './PromptComposer';
import {RunList} from './RunList';

function ConversationSkeleton(): ReactElement {
  const {tw} = useTheme();
  return (
    <Skeleton style={tw`gap-3 px-4 pt-1`}>
      <View style={tw`h-14 w-3/4 self-end rounded-[20px] bg-muted`} />
      <View style={tw`h-56 rounded-[18px] bg-muted`} />
    </Skeleton>
  );
}

interface ConversationViewProps extends ScreenHeaderProps {
  conversationId: string;
}

export function ConversationView({
  conversationId,
  ...headerProps
}: ConversationViewProps): ReactElement {
  const conversation = useConversationState(conversationId);
  const isOffline = useAppSelector(selectIsOffline);
  const {runsQuery, outgoing} = conversation;
  // A new conversation has nothing to load, so offline it shows the greeting and not an error.
  const isNewAndOffline = isOffline && headerProps.header === 'tab' && !runsQuery.currentData;
  return (
    <ConversationContext value={conversation}>
      <Screen {...headerProps} footer={<PromptComposer />}>
        {isNewAndOffline ? (
          <Greeting />
        ) : (
          <QueryView query={runsQuery} skeleton={<ConversationSkeleton />}>
            {runs => (runs.length > 0 || outgoing ? <RunList runs={runs} /> : <Greeting />)}
          </QueryView>
        )}
      </Screen>
    </ConversationContext>
  );
}
