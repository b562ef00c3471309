import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  useAcceptDocumentRequestMutation,
  useReopenDocumentRequestMutation,
  type DocumentRequestItem,
} from '@core/api/generated';
import {useToast} from '@core/toasts/useToast';
import {Button, Sheet} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';
import {useTheme} from '@shared/hooks/useTheme';

import {DraftForm} from './DraftForm';

interface ReviewButtonsProps {
  request: DocumentRequestItem;
}

export function ReviewButtons({request: {id: requestId, name}}: ReviewButtonsProps): ReactElement {
  const {t} = useTranslation('applications');
  const {tw} = useTheme();
  const {showError, showToast} = useToast();
  const noteSheet = useDisclosure();
  const [acceptRequest, {isLoading}] = useAcceptDocumentRequestMutation();
  const [reopenRequest] = useReopenDocumentRequestMutation();

  async function sendReviewNote(note: string): Promise<void> {
    await reopenRequest({requestId, documentReview: {note}}).unwrap();
    noteSheet.onClose();
    showToast(t('requestForm.sent'));
  }

  return (
    <View style={tw`mt-1 flex-row gap-2.5`}>
      <Button
        isCompact
        variant="secondary"
        label={t('requests.askAgain')}
        onPress={noteSheet.onOpen}
        style={tw`flex-1`}
      />
      <Button
        isCompact
        icon="check"
        label={t('requests.accept')}
        isLoading={isLoading}
        onPress={() => acceptRequest({requestId}).unwrap().catch(showError)}
        style={tw`flex-1`}
      />
      <Sheet {...noteSheet} title={t('requests.askAgainTitle', {name})}>
        <DraftForm
          draftKey={`document-review:${requestId}`}
          label={t('requests.reviewNote')}
          helpText={t('requests.reviewNoteHelp')}
          submitLabel={t('requestForm.send')}
          onSubmit={sendReviewNote}
        />
      </Sheet>
    </View>
  );
}
