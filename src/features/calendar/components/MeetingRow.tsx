import {useNavigation} from '@react-navigation/native';
import {isSameDay} from 'date-fns/isSameDay';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {MeetingItem} from '@core/api/generated';
import {getEndTime} from '@core/meetings/meetingCache';
import {AppText, AvatarStack, Badge, Card, IconTile, Logo, Touchable} from '@shared/components';
import {useClockFormat} from '@shared/hooks/useClockFormat';
import {useCurrentTime} from '@shared/hooks/useCurrentTime';
import {useTheme} from '@shared/hooks/useTheme';
import {joinDetails} from '@shared/utils/text';

import {CLOCK_INTERVAL_MS} from '../calendar.config';
import {useAttendees} from '../hooks/useAttendees';
import {useIsNarrow} from '../hooks/useIsNarrow';
import {useSyncState} from '../hooks/useSyncState';
import {hasEnded, overlapsEarlierMeeting} from '../services/meetingDays';
import {
  describeFrequency,
  describeLocation,
  formatMinutes,
  getMinutesUntil,
  getShortTitle,
} from '../services/meetingText';
import {RecordButton} from './RecordButton';
import {SyncBadge} from './SyncBadge';

/** From this long before its start, a meeting shows a countdown and Record. */
const IMMINENT_MIN = 45;

interface MeetingRowProps {
  meeting: MeetingItem;
  day: Date;
  dayMeetings: MeetingItem[];
}

export function MeetingRow({meeting, day, dayMeetings}: MeetingRowProps): ReactElement {
  const {t} = useTranslation('calendar');
  const {tw} = useTheme();
  const navigation = useNavigation();
  const formatClock = useClockFormat();
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);
  const isNarrow = useIsNarrow();
  const attendees = useAttendees(meeting.attendeeIds);
  const syncState = useSyncState(meeting);
  const {application, recurrence, startAt} = meeting;
  const remainingMin = getMinutesUntil(startAt, currentTime);
  const isPast = hasEnded(meeting, currentTime);
  const isImminent = remainingMin <= IMMINENT_MIN && !isPast;
  const showsRecord = isImminent && !syncState;
  const countdown =
    remainingMin > 0 ? t('startsIn', {duration: formatMinutes(remainingMin)}) : t('inProgress');
  const context = recurrence
    ? describeFrequency(recurrence.frequency, startAt)
    : describeLocation(meeting.location);
  const subtitle = joinDetails(
    !isSameDay(startAt, day) && t('marks.sinceYesterday'),
    application?.name ?? context,
    isImminent && countdown,
  );
  const tile = application ? (
    <Logo name={application.name} url={application.logoUrl} size={36} />
  ) : (
    <IconTile icon="users" />
  );

  const overlapBadge = overlapsEarlierMeeting(meeting, dayMeetings) && (
    <Badge tone="warning" label={t('marks.overlaps')} />
  );
  const badge = syncState ? <SyncBadge state={syncState} /> : overlapBadge;
  // A narrow row has its badge under the title.
  const trailingMark = badge ? !isNarrow && badge : <AvatarStack people={attendees} />;

  return (
    <Card style={tw`flex-row items-center p-0`}>
      <Touchable
        onPress={() => navigation.navigate('Meeting', {meetingId: meeting.id})}
        style={tw.style(
          'flex-1 flex-row items-center gap-2.5 py-3 pl-3.5',
          showsRecord ? 'pr-1' : 'pr-3',
        )}>
        <View>
          <AppText isTabular weight="semibold" color={isPast ? 'secondary' : 'text'}>
            {formatClock(startAt)}
          </AppText>
          <AppText isTabular variant="label" color="secondary">
            {formatClock(getEndTime(meeting))}
          </AppText>
        </View>
        {isNarrow ? <View style={tw`w-px self-stretch bg-border`} /> : tile}
        <View style={tw`flex-1`}>
          <AppText weight="semibold" color={isPast ? 'secondary' : 'text'} numberOfLines={2}>
            {getShortTitle(meeting)}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="secondary" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
          {isNarrow && badge && <View style={tw`mt-1 items-start`}>{badge}</View>}
        </View>
        {!showsRecord && trailingMark}
      </Touchable>
      {showsRecord && (
        <View style={tw`mr-3`}>
          <RecordButton
            isCompact
            isIconOnly={isNarrow}
            meeting={meeting}
            style={tw`gap-1.5 px-3.5`}
          />
        </View>
      )}
    </Card>
  );
}
