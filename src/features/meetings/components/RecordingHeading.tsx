import {addSeconds} from 'date-fns/addSeconds';
import {format} from 'date-fns/format';
import {isThisYear} from 'date-fns/isThisYear';
import uniq from 'lodash-es/uniq';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '@shared/components';
import {useClockFormat} from '@shared/hooks/useClockFormat';
import {useTheme} from '@shared/hooks/useTheme';
import {joinDetails} from '@shared/utils/text';

import type {ListedRecording} from '../services/pendingRecordings';
import {RecordingStateBadge} from './RecordingStateBadge';

const LONG_TITLE_LENGTH = 14;

export function RecordingHeading({recording}: {recording: ListedRecording}): ReactElement {
  const {tw} = useTheme();
  const formatClock = useClockFormat();
  const {title, startedAt, durationSec, state} = recording;
  const day = format(startedAt, isThisYear(startedAt) ? 'EEEE d MMMM' : 'd MMMM yyyy');
  const times = uniq([startedAt, addSeconds(startedAt, durationSec)].map(formatClock));

  return (
    <View>
      <View style={tw`flex-row items-center gap-3`}>
        <AppText
          role="heading"
          variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
          numberOfLines={3}
          style={tw`flex-1`}>
          {title}
        </AppText>
        <RecordingStateBadge state={state} />
      </View>
      <AppText variant="caption" color="secondary">
        {joinDetails(day, times.join('–'))}
      </AppText>
    </View>
  );
}
