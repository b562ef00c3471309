import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CountBadge, IconButton} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {useUnreadNotificationCount} from '../hooks/useUnreadNotificationCount';

export function NotificationBell(): ReactElement {
  const {t} = useTranslation('notifications');
  const {tw} = useTheme();
  const navigation = useNavigation();
  const count = useUnreadNotificationCount();
  return (
    <View>
      <IconButton
        icon="bell"
        label={count > 0 ? t('bellWithUnread', {count}) : t('title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      <View aria-hidden style={tw`pointer-events-none absolute -right-1 -top-1`}>
        <CountBadge count={count} />
      </View>
    </View>
  );
}
