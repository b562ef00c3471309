import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {useUpdateRecordingNotesMutation, type RecordingDetail} from '@core/api/generated';
import {cacheRecording} from '@core/audio/recordingsApi';
import {useAppDispatch} from '@core/store/hooks';
import {useToast} from '@core/toasts/useToast';
import {useDiscardGuard} from '@shared/hooks/useDiscardGuard';

export interface RecordingNotes {
  text: string;
  /** What a colleague has saved since the user began to type. */
  colleagueText: string | null;
  hasChanges: boolean;
  isSaving: boolean;
  changeText: (text: string) => void;
  saveNotes: () => Promise<void>;
}

export function useRecordingNotes({id, notes}: RecordingDetail): RecordingNotes {
  const {t} = useTranslation('meetings');
  const dispatch = useAppDispatch();
  const {showError, showToast} = useToast();
  const [updateNotes, {isLoading}] = useUpdateRecordingNotesMutation();
  const [edit, setEdit] = useState<{baseText: string; text: string} | null>(null);
  const text = edit?.text ?? notes;
  const hasChanges = text !== notes;
  useDiscardGuard(hasChanges);

  async function saveNotes(): Promise<void> {
    const recordingNotesUpdate = {notes: text, expectedNotes: notes};
    try {
      cacheRecording(dispatch, await updateNotes({recordingId: id, recordingNotesUpdate}).unwrap());
      setEdit(null);
      Keyboard.dismiss();
      showToast(t('notes.saved'));
    } catch (error) {
      showError(error);
    }
  }

  return {
    text,
    colleagueText: hasChanges && edit?.baseText !== notes ? notes : null,
    hasChanges,
    isSaving: isLoading,
    changeText: nextText => setEdit({baseText: edit?.baseText ?? notes, text: nextText}),
    saveNotes,
  };
}
