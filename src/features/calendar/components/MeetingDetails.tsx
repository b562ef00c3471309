import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGetMeetingBriefQuery, type MeetingItem} from '@core/api/generated';
import {SectionStatus} from '@core/api/SectionStatus';
import {useAppDispatch} from '@core/store/hooks';
import {MeetingRecordings} from '@features/meetings';
import {ScrollContent, SectionHeader} from '@shared/components';

import {updateMeeting} from '../services/meetingThunks';
import {BriefCard} from './BriefCard';
import {CancelMeetingButton} from './CancelMeetingButton';
import {MeetingFacts} from './MeetingFacts';
import {MeetingHeader} from './MeetingHeader';
import {MeetingNotes} from './MeetingNotes';
import {UnsavedTextNotice} from './UnsavedTextNotice';

interface MeetingDetailsProps {
  meeting: MeetingItem;
  /** True while the server does not have the meeting, and so has no brief or recordings for it. */
  isUnsent: boolean;
  refetchMeeting: () => unknown;
}

export function MeetingDetails({
  meeting,
  isUnsent,
  refetchMeeting,
}: MeetingDetailsProps): ReactElement {
  const {t} = useTranslation('calendar');
  const dispatch = useAppDispatch();
  const application = isUnsent ? null : meeting.application;
  const brief = useGetMeetingBriefQuery({meetingId: meeting.id}, {skip: !application});

  function refetchAll(): Promise<unknown> {
    return Promise.all([isUnsent || refetchMeeting(), application && brief.refetch()]);
  }

  return (
    <ScrollContent onRefresh={refetchAll}>
      <MeetingHeader meeting={meeting} />
      <UnsavedTextNotice
        meeting={meeting}
        onChangeNotes={notes => dispatch(updateMeeting(meeting, {notes}, 'single'))}
      />
      {!isUnsent && <MeetingRecordings meetingId={meeting.id} />}
      {application && (
        <>
          <SectionHeader title={t('brief.title')} />
          {brief.currentData ? (
            <BriefCard application={application} brief={brief.currentData} />
          ) : (
            <SectionStatus query={brief} />
          )}
        </>
      )}
      <MeetingNotes meeting={meeting} />
      <MeetingFacts meeting={meeting} />
      {!meeting.isCancelled && <CancelMeetingButton meeting={meeting} />}
    </ScrollContent>
  );
}
