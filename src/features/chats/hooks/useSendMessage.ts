import type {ThreadSummary} from '@core/api/generated';
import type {RecordedVoiceNote} from '@core/audio/useVoiceNoteRecorder';
import type {Operation} from '@core/offlineQueue/operations';
import type {MessagePayload} from '@core/offlineQueue/operations/messageOperations';
import {enqueueOperation} from '@core/offlineQueue/queueThunks';
import {useAppDispatch} from '@core/store/hooks';
import {useToast} from '@core/toasts/useToast';
import {startBackgroundUpload} from '@core/uploads/uploadThunks';
import type {LocalFile} from '@shared/types/platform/files';
import {createId} from '@shared/utils/ids';

interface MessageSenders {
  sendText: (body: string) => void;
  sendFile: (file: LocalFile) => void;
  sendVoiceNote: (voiceNote: RecordedVoiceNote) => void;
}

export function useSendMessage(thread: ThreadSummary): MessageSenders {
  const dispatch = useAppDispatch();
  const {showError} = useToast();

  function buildOperation(
    content: MessagePayload['content'],
    voice?: MessagePayload['voice'],
  ): Operation {
    const {id: applicationId, title: threadTitle} = thread;
    return {
      kind: 'sendMessage',
      payload: {id: createId(), applicationId, threadTitle, content, voice},
    };
  }

  function sendAttachment(file: LocalFile, voice?: MessagePayload['voice']): void {
    const uploadId = createId();
    const startUpload = startBackgroundUpload({
      id: uploadId,
      purpose: voice ? 'voice_note' : 'document',
      parts: [{uploadId, file}],
      followUp: buildOperation({kind: voice ? 'voice' : 'file', uploadId}, voice),
    });
    dispatch(startUpload).catch(showError);
  }

  return {
    sendText: body => dispatch(enqueueOperation(buildOperation({kind: 'text', body}))),
    sendFile: sendAttachment,
    sendVoiceNote: ({file, ...voice}) => sendAttachment(file, voice),
  };
}
