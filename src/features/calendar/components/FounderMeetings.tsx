import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGetFounderScheduleQuery} from '@core/api/generated';
import {ListRow, RowGroup, SectionHeader} from '@shared/components';
import {useCurrentTime} from '@shared/hooks/useCurrentTime';
import {joinDetails} from '@shared/utils/text';

import {CLOCK_INTERVAL_MS} from '../calendar.config';
import {useMeetingTimeFormat} from '../hooks/useMeetingTimeFormat';
import {hasEnded} from '../services/meetingDays';
import {findCallUrl, formatMinutes} from '../services/meetingText';
import {DateTile} from './DateTile';
import {JoinButton} from './JoinButton';
import {SlotChoiceCard} from './SlotChoiceCard';

const COLLAPSED_ROW_COUNT = 3;

interface FounderMeetingsProps {
  applicationId: string;
}

/** A founder's upcoming meetings and proposed times. Renders nothing when there are none. */
export function FounderMeetings({applicationId}: FounderMeetingsProps): ReactElement | null {
  const {t} = useTranslation('calendar');
  const formatMeetingTime = useMeetingTimeFormat();
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);
  const {data: schedule} = useGetFounderScheduleQuery();
  const [rowLimit, setRowLimit] = useState(COLLAPSED_ROW_COUNT);
  const proposal = schedule?.proposals.find(item => item.applicationId === applicationId);
  const meetings = (schedule?.meetings ?? []).filter(
    meeting => meeting.applicationId === applicationId && !hasEnded(meeting, currentTime),
  );

  if (!proposal && meetings.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('application.title')} />
      {proposal && <SlotChoiceCard proposal={proposal} />}
      {meetings.length > 0 && (
        <RowGroup>
          {meetings.slice(0, rowLimit).map(({id, title, startAt, durationMin, location}) => (
            <ListRow
              key={id}
              leading={<DateTile instant={startAt} />}
              title={title}
              subtitle={joinDetails(
                formatMeetingTime(startAt),
                formatMinutes(durationMin),
                !findCallUrl(location) && location,
              )}
              trailing={<JoinButton isCompact variant="tinted" location={location} />}
            />
          ))}
          {rowLimit < meetings.length && (
            <ListRow
              title={t('application.showAll', {count: meetings.length})}
              onPress={() => setRowLimit(Infinity)}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
