import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ApplicationCard} from '@core/api/generated';
import {useFounderRoute} from '@core/applications/useFounderRoute';
import {Button} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

interface ContactButtonsProps {
  card: ApplicationCard;
}

export function ContactButtons({card}: ContactButtonsProps): ReactElement {
  const {t} = useTranslation('applications');
  const {tw} = useTheme();
  const navigation = useNavigation();
  const openFounderRoute = useFounderRoute(card);
  return (
    <View style={tw`flex-row gap-2.5`}>
      <Button
        variant="secondary"
        icon="message-circle"
        label={t('message')}
        onPress={() => openFounderRoute('Chat')}
        style={tw`flex-1`}
      />
      <Button
        icon="calendar-plus"
        label={t('schedule')}
        onPress={() => navigation.navigate('MeetingForm', {applicationId: card.id})}
        style={tw`flex-1`}
      />
    </View>
  );
}
