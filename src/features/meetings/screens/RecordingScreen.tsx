import type {ReactElement} from 'react';
import {View} from 'react-native';

import {isRefusal} from '@core/api/errors';
import {useGetRecordingQuery} from '@core/api/generated';
import {QueryView} from '@core/api/QueryView';
import {useAppSelector} from '@core/store/hooks';
import {Screen, Skeleton} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import type {ScreenProps} from '@shared/types/routes';

import {PendingRecordingView} from '../components/PendingRecordingView';
import {StoredRecordingView} from '../components/StoredRecordingView';
import {selectPendingRecordings} from '../services/pendingRecordings';

function RecordingSkeleton(): ReactElement {
  const {tw} = useTheme();
  return (
    <Skeleton style={tw`gap-3 px-4 pt-1`}>
      <View style={tw`h-13 w-2/3 rounded-xl bg-muted`} />
      <View style={tw`h-17 rounded-[18px] bg-muted`} />
      <View style={tw`h-17 rounded-[18px] bg-muted`} />
      <View style={tw`h-11 rounded-full bg-muted`} />
      <View style={tw`h-48 rounded-[18px] bg-muted`} />
    </Skeleton>
  );
}

export function RecordingScreen({route}: ScreenProps<'Recording'>): ReactElement {
  const {recordingId} = route.params;
  const pendingRecording = useAppSelector(selectPendingRecordings).find(
    ({id}) => id === recordingId,
  );
  const query = useGetRecordingQuery({recordingId}, {skip: pendingRecording !== undefined});

  if (pendingRecording) {
    return <PendingRecordingView recording={pendingRecording} />;
  }
  if (query.currentData && !isRefusal(query.error)) {
    return (
      <StoredRecordingView
        key={recordingId}
        recording={query.currentData}
        onRefresh={query.refetch}
      />
    );
  }
  return (
    <Screen>
      <QueryView query={query} skeleton={<RecordingSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
