import {createContext, useState} from 'react';

import type {AgentRun} from '@core/api/generated';
import {selectIsOffline} from '@core/connection/connectionSlice';
import {useAiConsent} from '@core/consent/useAiConsent';
import {useDraft} from '@core/drafts/useDraft';
import {useAppSelector} from '@core/store/hooks';
import {useRequiredContext} from '@shared/hooks/useRequiredContext';

import {usePromptSender, type PromptSender} from './usePromptSender';
import {useRuns, type RunsQuery} from './useRuns';

interface Conversation extends PromptSender {
  runsQuery: RunsQuery;
  /** False offline and without consent. */
  isEnabled: boolean;
  /** False also while a prompt is being sent or answered. */
  canSend: boolean;
  draftText: string;
  /** The run whose prompt the draft corrects. */
  correctedRunId?: string;
  setDraftText: (text: string) => void;
  sendDraft: () => Promise<void>;
  startCorrection: (run: AgentRun) => void;
  cancelCorrection: () => void;
}

export const ConversationContext = createContext<Conversation | null>(null);

export function useConversation(): Conversation {
  return useRequiredContext(ConversationContext, 'ConversationContext');
}

export function useConversationState(conversationId: string): Conversation {
  const runsQuery = useRuns(conversationId);
  const sender = usePromptSender(conversationId);
  const isOffline = useAppSelector(selectIsOffline);
  const isEnabled = useAiConsent().hasConsent && !isOffline;
  const [savedText, setSavedText] = useDraft('agent');
  const [correction, setCorrection] = useState<Pick<AgentRun, 'id' | 'prompt'>>();
  const draftText = correction?.prompt ?? savedText;

  async function sendDraft(): Promise<void> {
    const isSent = await sender.sendPrompt({prompt: draftText, replacesRunId: correction?.id});
    if (isSent && correction) {
      setCorrection(undefined);
    } else if (isSent) {
      setSavedText('');
    }
  }

  return {
    ...sender,
    runsQuery,
    isEnabled,
    canSend: isEnabled && !runsQuery.hasActiveRun && sender.outgoing === null,
    draftText: sender.outgoing?.prompt === draftText ? '' : draftText,
    correctedRunId: correction?.id,
    setDraftText: correction ? prompt => setCorrection({id: correction.id, prompt}) : setSavedText,
    sendDraft,
    startCorrection: setCorrection,
    cancelCorrection: () => setCorrection(undefined),
  };
}
