import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ThreadDetail} from '@core/api/generated';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {AppText, Logo, Touchable} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

interface ThreadTitleProps {
  thread: ThreadDetail;
}

export function ThreadTitle({thread}: ThreadTitleProps): ReactElement {
  const {t} = useTranslation('chats');
  const {tw} = useTheme();
  const navigation = useNavigation();
  const routeName = useCurrentUser().role === 'founder' ? 'FounderApplication' : 'Application';
  return (
    <Touchable
      aria-label={t('openApplication', {name: thread.title})}
      onPress={() => navigation.navigate(routeName, {applicationId: thread.id})}
      style={tw`min-h-11 flex-row items-center gap-2.5`}>
      <Logo name={thread.title} url={thread.logoUrl} size={38} />
      <View style={tw`flex-1`}>
        <AppText role="heading" variant="subheading" numberOfLines={1}>
          {thread.title}
        </AppText>
        {thread.participantNames.length > 0 && (
          <AppText variant="label" color="secondary" numberOfLines={1}>
            {thread.participantNames.join(', ')}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
