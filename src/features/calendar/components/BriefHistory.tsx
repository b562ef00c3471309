import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {MeetingBrief, PreviousRecording} from '@core/api/generated';
import {AppText, Icon, ListRow} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {formatShortDate} from '@shared/utils/dates';
import {joinDetails} from '@shared/utils/text';

import {useMeetingTimeFormat} from '../hooks/useMeetingTimeFormat';
import {BriefSection} from './BriefSection';
import {DateTile} from './DateTile';

interface RecordingRecapProps {
  recording: PreviousRecording;
}

function RecordingRecap({recording}: RecordingRecapProps): ReactElement {
  const {t} = useTranslation('calendar');
  const {tw} = useTheme();
  const navigation = useNavigation();
  const {isModelWritten, keyPoints, nextSteps} = recording.summary;
  const quotedSourceKey = recording.isDraft ? 'brief.draftSummary' : 'brief.recordingSummary';
  const points = [
    ...keyPoints.map(({text}) => ({text, icon: 'dot' as const})),
    ...nextSteps.map(({text}) => ({text, icon: 'arrow-right' as const})),
  ];
  return (
    <View style={tw`pb-2`}>
      <ListRow
        icon="mic"
        tone="danger"
        title={t(isModelWritten ? 'brief.aiSummary' : quotedSourceKey)}
        subtitle={joinDetails(formatShortDate(recording.startedAt), recording.title)}
        onPress={() => navigation.navigate('Recording', {recordingId: recording.id})}
      />
      {points.map(({text, icon}, index) => (
        <View key={index} style={tw`flex-row gap-2 py-1`}>
          <Icon name={icon} size={16} color="secondary" />
          <AppText variant="caption" style={tw`flex-1`}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

interface BriefHistoryProps {
  brief: MeetingBrief;
}

export function BriefHistory({brief}: BriefHistoryProps): ReactElement {
  const {t} = useTranslation('calendar');
  const {tw} = useTheme();
  const navigation = useNavigation();
  const formatMeetingTime = useMeetingTimeFormat();
  const {previousMeeting, previousRecording} = brief;
  return (
    <BriefSection title={t('brief.previous')}>
      {previousMeeting || previousRecording ? (
        <View style={tw`-my-2`}>
          {previousMeeting && (
            <ListRow
              leading={<DateTile isPast instant={previousMeeting.startAt} />}
              title={previousMeeting.title}
              subtitle={previousMeeting.notes || formatMeetingTime(previousMeeting.startAt)}
              onPress={() =>
                navigation.dispatch(StackActions.push('Meeting', {meetingId: previousMeeting.id}))
              }
            />
          )}
          {previousRecording && <RecordingRecap recording={previousRecording} />}
        </View>
      ) : (
        <AppText variant="caption" color="secondary">
          {t('brief.firstMeeting')}
        </AppText>
      )}
    </BriefSection>
  );
}
