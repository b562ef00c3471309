import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {NotificationKind} from '@core/api/generated';
import {AppText, Card, IconTile, type IconName} from '@shared/components';
import type {Tone} from '@shared/constants/theme.config';
import {useTheme} from '@shared/hooks/useTheme';
import {formatTimeAgo} from '@shared/utils/dates';
import {joinDetails} from '@shared/utils/text';

import {useOpenNotification} from '../hooks/useOpenNotification';
import type {NotificationGroup} from '../services/groupNotifications';

const TILE_BY_KIND: Record<NotificationKind, {icon: IconName; tone: Tone}> = {
  new_application: {icon: 'inbox', tone: 'primary'},
  mention: {icon: 'at-sign', tone: 'accent'},
  lead_assigned: {icon: 'user-check', tone: 'success'},
  status_changed: {icon: 'flag', tone: 'success'},
  document: {icon: 'file-text', tone: 'warning'},
  message: {icon: 'message-circle', tone: 'success'},
  meeting: {icon: 'calendar', tone: 'primary'},
  recording: {icon: 'mic', tone: 'danger'},
  pitch: {icon: 'clapperboard', tone: 'accent'},
};

interface NotificationRowProps {
  group: NotificationGroup;
}

export function NotificationRow({group}: NotificationRowProps): ReactElement {
  const {t} = useTranslation('notifications');
  const {tw} = useTheme();
  const openNotification = useOpenNotification();
  const {latest, notificationIds} = group;
  const count = notificationIds.length;
  const isUnread = latest.readAt === null;

  return (
    <Card
      onPress={() => openNotification(latest.linkPath, notificationIds)}
      style={tw`flex-row gap-3 p-3.5`}>
      <IconTile {...TILE_BY_KIND[latest.kind]} size={40} />
      <View style={tw`flex-1 gap-0.5`}>
        <AppText weight={isUnread ? 'semibold' : 'medium'} numberOfLines={3}>
          {latest.title}
        </AppText>
        {latest.body ? (
          <AppText variant="caption" color={isUnread ? 'text' : 'secondary'} numberOfLines={2}>
            {latest.body}
          </AppText>
        ) : null}
        <AppText variant="label" color="secondary">
          {joinDetails(formatTimeAgo(latest.createdAt), count > 1 && t('messageCount', {count}))}
        </AppText>
      </View>
      {isUnread && (
        <View
          role="img"
          aria-label={t('unread')}
          style={tw`mt-1.5 size-2.5 rounded-full bg-primary-fill`}
        />
      )}
    </Card>
  );
}
