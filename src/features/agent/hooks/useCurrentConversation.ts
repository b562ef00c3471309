import {differenceInHours} from 'date-fns/differenceInHours';
import {useState} from 'react';

import {useListConversationPagesInfiniteQuery} from '@core/agent/agentApi';
import type {AgentConversation} from '@core/api/generated';
import {createId} from '@shared/utils/ids';

const RESUME_PERIOD_HOURS = 12;

interface CurrentConversation {
  conversationId: string;
  startConversation: () => void;
}

function isResumable({isActive, pendingActionCount, updatedAt}: AgentConversation): boolean {
  const isRecent = differenceInHours(Date.now(), updatedAt) < RESUME_PERIOD_HOURS;
  return isActive || pendingActionCount > 0 || isRecent;
}

/** The tab resumes the latest conversation while it is recent or has something unfinished. */
export function useCurrentConversation(): CurrentConversation {
  const latest = useListConversationPagesInfiniteQuery().data?.pages[0]?.items[0];
  const [initialId] = useState(createId);
  const [startedId, setStartedId] = useState<string>();
  return {
    conversationId: startedId ?? (latest && isResumable(latest) ? latest.id : initialId),
    startConversation: () => setStartedId(createId()),
  };
}
