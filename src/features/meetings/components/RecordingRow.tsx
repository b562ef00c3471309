import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useMember} from '@core/session/useFund';
import {AppText, Card, IconTile, Logo, ProgressBar} from '@shared/components';
import {useClockFormat} from '@shared/hooks/useClockFormat';
import {useTheme} from '@shared/hooks/useTheme';
import {formatDuration, formatShortDate} from '@shared/utils/dates';
import {joinDetails} from '@shared/utils/text';

import type {ListedRecording} from '../services/pendingRecordings';
import {RecordingStateBadge} from './RecordingStateBadge';

const LOGO_SIZE = 44;

export function RecordingRow({recording}: {recording: ListedRecording}): ReactElement {
  const {tw} = useTheme();
  const navigation = useNavigation();
  const formatClock = useClockFormat();
  const author = useMember(recording.authorId);
  const {id, title, applicationName, logoUrl, startedAt, durationSec, state, progress} = recording;
  const startText = `${formatShortDate(startedAt)}, ${formatClock(startedAt)}`;

  return (
    <Card style={tw`gap-3`} onPress={() => navigation.navigate('Recording', {recordingId: id})}>
      <View style={tw`flex-row items-center gap-3`}>
        {applicationName ? (
          <Logo name={applicationName} url={logoUrl} size={LOGO_SIZE} />
        ) : (
          <IconTile icon="mic" tone="danger" size={LOGO_SIZE} />
        )}
        <View style={tw`flex-1`}>
          <AppText weight="semibold" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {joinDetails(applicationName, author?.name)}
          </AppText>
          <AppText variant="caption" color="secondary">
            {startText}
          </AppText>
        </View>
        <View style={tw`items-end gap-1.5`}>
          <RecordingStateBadge state={state} />
          <AppText variant="caption" color="secondary" isTabular style={tw`pr-1`}>
            {formatDuration(durationSec)}
          </AppText>
        </View>
      </View>
      {(state === 'uploading' || state === 'processing') && <ProgressBar progress={progress} />}
    </Card>
  );
}
