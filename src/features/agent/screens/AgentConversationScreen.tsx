import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useDeleteAgentConversationMutation} from '@core/api/generated';
import {useToast} from '@core/toasts/useToast';
import {IconButton, useConfirm} from '@shared/components';
import type {ScreenProps} from '@shared/types/routes';

import {ConversationView} from '../components/ConversationView';

export function AgentConversationScreen({
  navigation,
  route,
}: ScreenProps<'AgentConversation'>): ReactElement {
  const {t} = useTranslation(['agent', 'common']);
  const {conversationId} = route.params;
  const requestConfirmation = useConfirm();
  const {showError} = useToast();
  const [deleteConversation, {isLoading}] = useDeleteAgentConversationMutation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('history.deleteTitle'),
      message: t('history.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteConversation({conversationId})
        .unwrap()
        .then(() => navigation.goBack(), showError);
    }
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
