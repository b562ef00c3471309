import {removeRuns, storeRun} from '../../agent/agentApi';
import {api, type RealtimeEvent} from '../../api/generated';
import type {AppStore} from '../../store/types';

export function handleAgentEvent(event: RealtimeEvent, {dispatch}: AppStore): void {
  switch (event.type) {
    case 'agent.thread.updated':
      dispatch(storeRun(event.run));
      break;
    case 'agent.run.done':
    case 'agent.action.updated':
      dispatch(storeRun(event.run));
      // A fetch that is in flight could still bring an older version of the run.
      dispatch(api.util.invalidateTags(['agentRuns', 'agentConversations']));
      break;
    case 'agent.runs.deleted':
      dispatch(removeRuns(event.conversationId, event.runIds));
      dispatch(api.util.invalidateTags(['agentConversations']));
      break;
    case 'summary.updated':
      dispatch(api.util.invalidateTags(['aiSummaries']));
      break;
  }
}
