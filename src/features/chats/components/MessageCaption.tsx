import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@shared/components';
import {useClockFormat} from '@shared/hooks/useClockFormat';
import {useTheme} from '@shared/hooks/useTheme';
import {joinDetails} from '@shared/utils/text';

import {getDeliveryStatus, isUnsent, type ThreadMessage} from '../services/threadMessages';
import {DeliveryIcon} from './DeliveryIcon';

interface MessageCaptionProps {
  message: ThreadMessage;
  isOwn: boolean;
}

export function MessageCaption({message, isOwn}: MessageCaptionProps): ReactElement {
  const {t} = useTranslation('chats');
  const {tw} = useTheme();
  const formatClock = useClockFormat();
  const status = getDeliveryStatus(message);
  const caption = joinDetails(
    !isOwn && message.senderName,
    !isUnsent(message) && formatClock(message.createdAt),
    isOwn && t(`status.${status}`),
  );
  return (
    <View style={tw`max-w-full flex-row items-center gap-1 px-0.5 py-1.5`}>
      <AppText
        variant="label"
        color={status === 'failed' ? 'danger' : 'secondary'}
        style={tw`shrink`}>
        {caption}
      </AppText>
      {isOwn && <DeliveryIcon status={status} />}
    </View>
  );
}
