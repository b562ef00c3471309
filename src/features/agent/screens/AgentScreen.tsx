import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAiConsent} from '@core/consent/useAiConsent';
import {IconButton} from '@shared/components';

import {ConversationView} from '../components/ConversationView';
import {useCurrentConversation} from '../hooks/useCurrentConversation';

export function AgentScreen(): ReactElement {
  const {t} = useTranslation('agent');
  const navigation = useNavigation();
  const {requestConsent} = useAiConsent();
  const {conversationId, startConversation} = useCurrentConversation();

  const requestConsentOnOpen = useEffectEvent(requestConsent);
  useEffect(() => {
    requestConsentOnOpen();
  }, []);

  const actions = (
    <>
      <IconButton
        icon="history"
        label={t('history.title')}
        onPress={() => navigation.navigate('AgentHistory')}
      />
      <IconButton icon="square-pen" label={t('newConversation')} onPress={startConversation} />
    </>
  );
  return (
    <ConversationView
      key={conversationId}
      conversationId={conversationId}
      header="tab"
      title={t('title')}
      actions={actions}
    />
  );
}
