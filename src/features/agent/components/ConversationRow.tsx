import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {AgentConversation} from '@core/api/generated';
import {AppText, Badge, Card, Icon, IconTile} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {formatTimeAgo} from '@shared/utils/dates';

interface ConversationRowProps {
  conversation: AgentConversation;
}

export function ConversationRow({conversation}: ConversationRowProps): ReactElement {
  const {t} = useTranslation('agent');
  const {tw} = useTheme();
  const navigation = useNavigation();
  const {id, title, runCount, pendingActionCount, isActive, updatedAt} = conversation;
  return (
    <Card
      onPress={() => navigation.navigate('AgentConversation', {conversationId: id})}
      style={tw`mb-2 flex-row items-center gap-3`}>
      <IconTile icon="sparkles" />
      <View style={tw`flex-1 items-start gap-1`}>
        <AppText weight="medium" numberOfLines={2}>
          {title ?? t('voiceNote')}
        </AppText>
        <AppText variant="caption" color="secondary">
          {t('history.summary', {count: runCount, time: formatTimeAgo(updatedAt)})}
        </AppText>
        {isActive && <Badge tone="primary" label={t('history.working')} />}
        {pendingActionCount > 0 && (
          <Badge tone="warning" label={t('history.pending', {count: pendingActionCount})} />
        )}
      </View>
      <Icon name="chevron-right" size={18} color="secondary" />
    </Card>
  );
}
