import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ThreadSummary} from '@core/api/generated';
import {HoldToRecordButton} from '@core/audio/HoldToRecordButton';
import {useDraft} from '@core/drafts/useDraft';
import {Hint} from '@core/hints/Hint';
import {getThreadKey} from '@core/offlineQueue/operations/messageOperations';
import {Callout, IconButton} from '@shared/components';
import {ComposerInput} from '@shared/components/ComposerInput';
import {LIMITS} from '@shared/constants/limits.config';
import {useTheme} from '@shared/hooks/useTheme';

import {useSendMessage} from '../hooks/useSendMessage';
import {AttachButton} from './AttachButton';

interface MessageComposerProps {
  thread: ThreadSummary;
}

export function MessageComposer({thread}: MessageComposerProps): ReactElement {
  const {t} = useTranslation('chats');
  const {tw} = useTheme();
  const [draftText, setDraftText] = useDraft(getThreadKey(thread.id));
  const {sendText, sendFile, sendVoiceNote} = useSendMessage(thread);
  const body = draftText.trim();
  const excessLength = body.length - LIMITS.textLength;

  function sendDraft(): void {
    sendText(body);
    setDraftText('');
  }

  return (
    <>
      {excessLength > 0 && (
        <Callout
          tone="danger"
          message={t('composer.tooLong', {limit: LIMITS.textLength, excessLength})}
        />
      )}
      <Hint
        id="chat"
        title={t('hints.chat.title')}
        body={t('hints.chat.body')}
        style={tw`-ml-3 flex-row items-end gap-2`}>
        <AttachButton recipientName={thread.title} onAttach={sendFile} />
        <ComposerInput label={t('composer.label')} value={draftText} onChangeText={setDraftText} />
        {body ? (
          <IconButton
            icon="arrow-up"
            variant="primary"
            label={t('composer.send')}
            disabled={excessLength > 0}
            onPress={sendDraft}
          />
        ) : (
          <HoldToRecordButton onRecorded={sendVoiceNote} />
        )}
      </Hint>
    </>
  );
}
