import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {MeetingItem} from '@core/api/generated';
import {useAppDispatch} from '@core/store/hooks';
import {AppText, Card, Chip, SectionHeader} from '@shared/components';

import {updateMeeting} from '../services/meetingThunks';
import {TextEntrySheet} from './TextEntrySheet';

interface MeetingNotesProps {
  meeting: MeetingItem;
}

export function MeetingNotes({meeting}: MeetingNotesProps): ReactElement {
  const {t} = useTranslation('calendar');
  const dispatch = useAppDispatch();
  // The meeting when the editor opened, so that a colleague's edit since then is a conflict.
  const [editedMeeting, setEditedMeeting] = useState<MeetingItem>();
  const [notes, setNotes] = useState('');

  function openEditor(): void {
    setNotes(meeting.notes);
    setEditedMeeting(meeting);
  }

  function saveNotes(): void {
    if (editedMeeting && notes.trim() !== editedMeeting.notes) {
      dispatch(updateMeeting(editedMeeting, {notes: notes.trim()}, 'single'));
    }
    setEditedMeeting(undefined);
  }

  return (
    <>
      <SectionHeader
        title={t('form.notes')}
        trailing={
          !meeting.isCancelled && (
            <Chip
              icon={meeting.notes ? 'pencil' : 'plus'}
              label={t(meeting.notes ? 'detail.editNotes' : 'detail.addNotes')}
              onPress={openEditor}
            />
          )
        }
      />
      <Card>
        <AppText selectable color={meeting.notes ? 'text' : 'secondary'}>
          {meeting.notes || t('detail.noNotes')}
        </AppText>
      </Card>
      <TextEntrySheet
        field="notes"
        text={notes}
        isOpen={editedMeeting !== undefined}
        onChange={setNotes}
        onClose={saveNotes}
      />
    </>
  );
}
