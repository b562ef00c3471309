import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useDeleteAgentConversationMutation} from '@core/api/generated';
import {useConfirmedRemoval} from '@core/toasts/useConfirmedRemoval';
import {IconButton} from '@shared/components';
import type {ScreenProps} from '@shared/types/routes';

import {ConversationView} from '../components/ConversationView';

export function AgentConversationScreen({
  navigation,
  route,
}: ScreenProps<'AgentConversation'>): ReactElement {
  const {t} = useTranslation(['agent', 'common']);
  const {conversationId} = route.params;
  const confirmRemoval = useConfirmedRemoval();
  const [deleteConversation, {isLoading}] = useDeleteAgentConversationMutation();

  function confirmDeletion(): Promise<void> {
    return confirmRemoval({
      title: t('history.deleteTitle'),
      message: t('history.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      async onConfirm() {
        await deleteConversation({conversationId}).unwrap();
        navigation.goBack();
      },
    });
  }

  return (
    <ConversationView
      key={conversationId}
      conversationId={conversationId}
      title={t('history.conversation')}
      actions={
        <IconButton
          icon="trash-2"
          label={t('history.delete')}
          disabled={isLoading}
          onPress={confirmDeletion}
        />
      }
    />
  );
}
