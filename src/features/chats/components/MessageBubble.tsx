import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {useTheme} from '@shared/hooks/useTheme';

import {isUnsent, type ThreadMessage} from '../services/threadMessages';
import {AttachmentButton, FileContent, ImageContent} from './Attachments';
import {LinkedText} from './LinkedText';
import {VoiceNoteContent} from './VoiceNoteContent';

interface MessageBubbleProps {
  message: ThreadMessage;
  isOwn: boolean;
}

function MessageContent({message, isOwn}: MessageBubbleProps): ReactElement {
  const [failedImageUrl, setFailedImageUrl] = useState<string>();
  const {file, image, voice} = message;
  if (file === null) {
    return <LinkedText text={message.body} isOwn={isOwn} />;
  }
  if (voice) {
    return <VoiceNoteContent key={message.id} voice={voice} isOwn={isOwn} />;
  }
  return (
    <AttachmentButton file={file} isSent={!isUnsent(message)}>
      {image && image.url !== failedImageUrl ? (
        <ImageContent image={image} onError={() => setFailedImageUrl(image.url)} />
      ) : (
        <FileContent file={file} isOwn={isOwn} isSent={!isUnsent(message)} />
      )}
    </AttachmentButton>
  );
}

export function MessageBubble({message, isOwn}: MessageBubbleProps): ReactElement {
  const {tw} = useTheme();
  return (
    <View
      style={tw.style(
        'max-w-[82%] overflow-hidden rounded-[18px]',
        isOwn ? 'bg-primary-fill' : 'border border-border bg-surface',
        !message.image && (isOwn ? 'rounded-br-md' : 'rounded-bl-md'),
        isUnsent(message) && 'opacity-90',
      )}>
      <MessageContent message={message} isOwn={isOwn} />
    </View>
  );
}
