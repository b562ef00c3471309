import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {OccurrenceConflict} from '@core/api/generated';
import {Callout} from '@shared/components';

import {useAttendeeNames} from '../hooks/useAttendeeNames';
import {formatShortDay} from '../services/meetingText';

const MAX_LISTED_CONFLICT_COUNT = 3;

interface LaterConflictsNoticeProps {
  conflicts: OccurrenceConflict[];
}

/** Names the days on which an attendee is busy during a later occurrence of a series. */
export function LaterConflictsNotice({conflicts}: LaterConflictsNoticeProps): ReactElement | null {
  const {t} = useTranslation('calendar');
  const formatNames = useAttendeeNames();
  if (conflicts.length === 0) {
    return null;
  }
  const days = conflicts
    .slice(0, MAX_LISTED_CONFLICT_COUNT)
    .map(({startAt, busyUserIds}) =>
      t('availability.laterConflict', {
        day: formatShortDay(startAt),
        names: formatNames(busyUserIds),
      }),
    )
    .join(', ');
  const count = conflicts.length - MAX_LISTED_CONFLICT_COUNT;
  return (
    <Callout
      tone="warning"
      icon="repeat"
      title={t('availability.laterConflicts', {count: conflicts.length})}
      message={count > 0 ? t('availability.moreConflicts', {days, count}) : days}
    />
  );
}
