import uniqBy from 'lodash-es/uniqBy';

import type {MessageItem, UserProfile} from '@core/api/generated';
import type {MessagePayload} from '@core/offlineQueue/operations/messageOperations';
import type {QueuedOperation} from '@core/offlineQueue/queueSlice';
import type {BackgroundUpload} from '@core/uploads/uploadsSlice';
import type {LocalFile} from '@shared/types/platform/files';

// The server measures an image when it arrives.
const UNSENT_IMAGE_ASPECT_RATIO = 4 / 3;

/** An unsent message has the `upload` or the `operation` that is sending it. */
export interface ThreadMessage extends MessageItem {
  upload?: BackgroundUpload;
  operation?: QueuedOperation;
}

export type DeliveryStatus = 'pending' | 'sent' | 'read' | 'failed';

export function isUnsent({upload, operation}: ThreadMessage): boolean {
  return upload !== undefined || operation !== undefined;
}

export function getDeliveryStatus(message: ThreadMessage): DeliveryStatus {
  if (message.upload?.error || message.operation?.hasFailed) {
    return 'failed';
  }
  if (isUnsent(message)) {
    return 'pending';
  }
  return message.isRead ? 'read' : 'sent';
}

function buildUnsentMessage(
  sender: UserProfile,
  {id, applicationId, content, voice}: MessagePayload,
  createdAt: string,
  file: LocalFile | undefined,
): MessageItem {
  const isImage = file?.contentType.startsWith('image/');
  return {
    id,
    applicationId,
    sequence: Infinity,
    senderId: sender.id,
    senderName: sender.name,
    isFromFounder: sender.role === 'founder',
    kind: content.kind,
    body: content.kind === 'text' ? content.body : (file?.name ?? ''),
    file: file ? {...file, id, url: file.uri} : null,
    image: file && isImage ? {url: file.uri, aspectRatio: UNSENT_IMAGE_ASPECT_RATIO} : null,
    voice: file && voice ? {...voice, url: file.uri} : null,
    readBy: [],
    isRead: false,
    createdAt,
  };
}

/** Returns the unsent messages of every thread, in the order in which they will be delivered. */
export function listUnsentMessages(
  sender: UserProfile,
  operations: QueuedOperation[],
  uploads: BackgroundUpload[],
): ThreadMessage[] {
  const messages: ThreadMessage[] = [];
  for (const operation of operations) {
    if (operation.kind === 'sendMessage') {
      const {payload, createdAt, localFiles} = operation;
      messages.push({...buildUnsentMessage(sender, payload, createdAt, localFiles[0]), operation});
    }
  }
  for (const upload of uploads) {
    const {followUp, createdAt, parts} = upload;
    if (followUp.kind === 'sendMessage') {
      const message = buildUnsentMessage(sender, followUp.payload, createdAt, parts[0]?.file);
      messages.push({...message, upload});
    }
  }
  // A finished upload joins the queue before it is removed.
  return uniqBy(messages, 'id');
}
