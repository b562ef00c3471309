import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {MeetingItem} from '@core/api/generated';
import {useDraft} from '@core/drafts/useDraft';
import {buildMeetingDraftKey} from '@core/offlineQueue/operations/meetingOperations';
import {Callout, Chip} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

interface UnsavedTextNoticeProps {
  meeting: MeetingItem;
  isNew?: boolean;
  onChangeNotes: (notes: string) => void;
}

/** Offers back the text of a change that the server refused. */
export function UnsavedTextNotice({
  meeting: {id, notes, isCancelled},
  isNew = false,
  onChangeNotes,
}: UnsavedTextNoticeProps): ReactElement | null {
  const {t} = useTranslation(['calendar', 'common']);
  const {tw} = useTheme();
  const [draftText, setDraftText] = useDraft(buildMeetingDraftKey(isNew ? undefined : id));

  function addToNotes(): void {
    setDraftText('');
    onChangeNotes(draftText.includes(notes) ? draftText : `${notes}\n\n${draftText}`);
  }

  if (!draftText) {
    return null;
  }
  return (
    <Callout
      tone="warning"
      icon="triangle-alert"
      title={t('unsavedText.title')}
      message={draftText}>
      <View style={tw`mt-1.5 flex-row flex-wrap gap-1.5`}>
        {!isCancelled && <Chip label={t('unsavedText.keep')} onPress={addToNotes} />}
        <Chip label={t('common:actions.discard')} onPress={() => setDraftText('')} />
      </View>
    </Callout>
  );
}
