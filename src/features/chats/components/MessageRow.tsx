import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useCurrentUser} from '@core/session/useCurrentUser';
import {AppText} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {formatRecentDay} from '../services/chatLabels';
import type {MessageRowModel} from '../services/messageRows';
import {isUnsent} from '../services/threadMessages';
import {MessageBubble} from './MessageBubble';
import {MessageCaption} from './MessageCaption';
import {UnsentMessageControls} from './UnsentMessageControls';

function UnreadDivider(): ReactElement {
  const {t} = useTranslation('chats');
  const {tw} = useTheme();
  return (
    <View style={tw`flex-row items-center gap-3 pb-2 pt-1`}>
      <View style={tw`h-px flex-1 bg-primary-soft`} />
      <AppText variant="label" weight="semibold" color="primary">
        {t('unreadDivider')}
      </AppText>
      <View style={tw`h-px flex-1 bg-primary-soft`} />
    </View>
  );
}

interface MessageRowProps extends MessageRowModel {
  startsUnread: boolean;
  isMatch: boolean;
}

function MessageRowContent({
  message,
  startsDay,
  endsGroup,
  startsUnread,
  isMatch,
}: MessageRowProps): ReactElement {
  const {tw} = useTheme();
  const isOwn = message.senderId === useCurrentUser().id;
  return (
    <View style={tw`px-4`}>
      {startsDay && (
        <AppText role="heading" variant="label" color="secondary" style={tw`py-2 text-center`}>
          {formatRecentDay(message.createdAt)}
        </AppText>
      )}
      {startsUnread && <UnreadDivider />}
      <View
        style={tw.style(
          '-mx-4 px-4 py-0.5',
          isOwn ? 'items-end' : 'items-start',
          isMatch && 'bg-warning-tint',
        )}>
        <MessageBubble message={message} isOwn={isOwn} />
        {endsGroup && <MessageCaption message={message} isOwn={isOwn} />}
        {isUnsent(message) && <UnsentMessageControls message={message} />}
      </View>
    </View>
  );
}

export const MessageRow = memo(MessageRowContent);
