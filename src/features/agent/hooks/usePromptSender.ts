import {useState} from 'react';

import {removeRuns, storeRun} from '@core/agent/agentApi';
import {useCreateAgentRunMutation} from '@core/api/generated';
import {useAppDispatch} from '@core/store/hooks';
import {useToast} from '@core/toasts/useToast';
import {useFileUpload} from '@core/uploads/useFileUpload';
import {usePlatform} from '@shared/hooks/usePlatform';
import type {LocalFile} from '@shared/types/platform/files';
import {createId} from '@shared/utils/ids';

interface PromptInput {
  /** Sending the same id again cannot start a second run. */
  id?: string;
  prompt?: string;
  voiceFile?: LocalFile;
  replacesRunId?: string;
}

interface OutgoingPrompt extends PromptInput {
  /** Set when a voice note could not be sent. */
  error?: unknown;
}

export interface PromptSender {
  outgoing: OutgoingPrompt | null;
  /** Resolves to whether the server accepted the prompt. */
  sendPrompt: (input: PromptInput) => Promise<boolean>;
  discardOutgoing: () => void;
}

export function usePromptSender(conversationId: string): PromptSender {
  const dispatch = useAppDispatch();
  const {files} = usePlatform();
  const {showError} = useToast();
  const {uploadFile} = useFileUpload('voice_note');
  const [createRun] = useCreateAgentRunMutation();
  const [outgoing, setOutgoing] = useState<OutgoingPrompt | null>(null);

  function clearOutgoing(voiceFile?: LocalFile): void {
    setOutgoing(null);
    if (voiceFile) {
      files.deleteFile(voiceFile);
    }
  }

  async function sendPrompt(input: PromptInput): Promise<boolean> {
    const {id = createId(), prompt, voiceFile, replacesRunId} = input;
    setOutgoing({...input, id});
    try {
      const voiceUploadId = voiceFile && (await uploadFile(voiceFile));
      const agentRunCreate = {id, conversationId, prompt, voiceUploadId, replacesRunId};
      dispatch(storeRun(await createRun({agentRunCreate}).unwrap()));
      if (replacesRunId) {
        dispatch(removeRuns(conversationId, [replacesRunId]));
      }
      clearOutgoing(voiceFile);
      return true;
    } catch (error) {
      // Typed text is still in the composer, but a voice note exists only here.
      setOutgoing(voiceFile ? {id, voiceFile, error} : null);
      if (!voiceFile) {
        showError(error);
      }
      return false;
    }
  }

  return {outgoing, sendPrompt, discardOutgoing: () => clearOutgoing(outgoing?.voiceFile)};
}
