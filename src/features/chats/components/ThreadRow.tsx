import {isToday} from 'date-fns/isToday';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ThreadSummary} from '@core/api/generated';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {AppText, Card, CountBadge, Logo} from '@shared/components';
import {useClockFormat} from '@shared/hooks/useClockFormat';
import {useTheme} from '@shared/hooks/useTheme';
import {joinDetails} from '@shared/utils/text';

import {formatMessagePreview, formatRecentDay} from '../services/chatLabels';
import {getDeliveryStatus, type ThreadMessage} from '../services/threadMessages';
import {DeliveryIcon} from './DeliveryIcon';

interface ThreadRowProps {
  thread: ThreadSummary;
  message?: ThreadMessage | null;
  draftText?: string;
  onPress: () => void;
}

export function ThreadRow({
  thread,
  message = thread.previewMessage,
  draftText,
  onPress,
}: ThreadRowProps): ReactElement {
  const {t} = useTranslation('chats');
  const {tw} = useTheme();
  const user = useCurrentUser();
  const formatClock = useClockFormat();
  const {unreadCount, applicationName} = thread;
  const isFounder = user.role === 'founder';
  // A founder with several startups can have more than one thread with a fund.
  const title = joinDetails(
    thread.title,
    isFounder && applicationName !== user.tenantName && applicationName,
  );
  const previewText = message
    ? formatMessagePreview(message, user.id)
    : joinDetails(!isFounder && thread.contactName, t('preview.none'));
  const formatSentAt = message && isToday(message.createdAt) ? formatClock : formatRecentDay;
  const sentAt = message && formatSentAt(message.createdAt);
  const unreadLabel = unreadCount > 0 && t('preview.unread', {count: unreadCount});
  const draftLabel = draftText && `${t('preview.draft')} ${draftText}`;

  return (
    <Card
      aria-label={joinDetails(title, unreadLabel, draftLabel || previewText, sentAt)}
      onPress={onPress}
      style={tw`mb-2 flex-row items-center gap-3 p-3`}>
      <Logo name={thread.title} url={thread.logoUrl} size={48} />
      <View style={tw`flex-1 gap-0.5`}>
        <View style={tw`flex-row items-center gap-1`}>
          <AppText weight="semibold" numberOfLines={1} style={tw`flex-1 text-[16px]`}>
            {title}
          </AppText>
          {message?.senderId === user.id && <DeliveryIcon status={getDeliveryStatus(message)} />}
          <AppText variant="label" weight="medium" color={unreadLabel ? 'primary' : 'secondary'}>
            {sentAt}
          </AppText>
        </View>
        <View style={tw`flex-row items-center gap-3`}>
          <AppText
            variant="caption"
            color={unreadLabel ? 'text' : 'secondary'}
            numberOfLines={2}
            style={tw`flex-1`}>
            {draftText ? (
              <AppText variant="caption" weight="medium" color="danger">
                {t('preview.draft')}{' '}
              </AppText>
            ) : null}
            {draftText || previewText}
          </AppText>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Card>
  );
}
