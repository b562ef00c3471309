import {useNavigation} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useGetMeetingBriefQuery, type MeetingItem} from '@core/api/generated';
import {getEndTime} from '@core/meetings/meetingCache';
import {AppText, Button} from '@shared/components';
import {useClockFormat} from '@shared/hooks/useClockFormat';
import {useCurrentTime} from '@shared/hooks/useCurrentTime';
import {usePlatform} from '@shared/hooks/usePlatform';
import {ColorSchemeContext, useTheme} from '@shared/hooks/useTheme';

import {CLOCK_INTERVAL_MS} from '../calendar.config';
import {useMeetingTimeFormat} from '../hooks/useMeetingTimeFormat';
import {useOwnNextMeeting} from '../hooks/useOwnMeetings';
import {formatMinutes, getMinutesUntil} from '../services/meetingText';
import {JoinButton} from './JoinButton';

const MAX_COUNTDOWN_MIN = 120;

/** The member's next meeting. Renders nothing when there is none. */
export function NextMeetingCard(): ReactElement | null {
  const {t} = useTranslation('calendar');
  const {colors, tw} = useTheme();
  const {Gradient} = usePlatform();
  const navigation = useNavigation();
  const formatClock = useClockFormat();
  const formatMeetingTime = useMeetingTimeFormat();
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);
  const meeting = useOwnNextMeeting(currentTime);
  // Loaded ahead, so that the brief opens without a connection on the way to the meeting.
  useGetMeetingBriefQuery(meeting?.application ? {meetingId: meeting.id} : skipToken);

  function describeTiming(nextMeeting: MeetingItem): string {
    const remainingMin = getMinutesUntil(nextMeeting.startAt, currentTime);
    if (remainingMin <= 0) {
      return t('next.inProgress', {time: formatClock(getEndTime(nextMeeting))});
    }
    return remainingMin <= MAX_COUNTDOWN_MIN
      ? t('next.startsIn', {duration: formatMinutes(remainingMin)})
      : t('next.startsAt', {time: formatMeetingTime(nextMeeting.startAt)});
  }

  if (!meeting) {
    return null;
  }
  return (
    <Gradient
      angle={135}
      colors={[colors.primaryFill, colors.primaryDeep]}
      style={tw`overflow-hidden rounded-[18px] p-4`}>
      <AppText variant="caption" color="onFill">
        {describeTiming(meeting)}
      </AppText>
      <AppText variant="heading" color="onFill" numberOfLines={2}>
        {meeting.title}
      </AppText>
      <View style={tw`mt-3 flex-row flex-wrap gap-2.5`}>
        <ColorSchemeContext value="light">
          <JoinButton
            isCompact
            variant="tinted"
            location={meeting.location}
            style={tw`bg-on-fill`}
          />
        </ColorSchemeContext>
        <Button
          isCompact
          icon="file-text"
          label={t(meeting.application ? 'next.readBrief' : 'next.open')}
          onPress={() => navigation.navigate('Meeting', {meetingId: meeting.id})}
          style={tw`bg-on-fill/15`}
        />
      </View>
    </Gradient>
  );
}
