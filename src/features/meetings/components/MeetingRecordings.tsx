import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {SectionHeader} from '@shared/components';

import {useRecordingList} from '../hooks/useRecordingList';
import {RecordingRow} from './RecordingRow';

export function MeetingRecordings({meetingId}: {meetingId: string}): ReactElement | null {
  const {t} = useTranslation('meetings');
  const {currentData: recordings = []} = useRecordingList(meetingId);
  if (recordings.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('sectionTitle')} />
      {recordings.map(recording => (
        <RecordingRow key={recording.id} recording={recording} />
      ))}
    </>
  );
}
