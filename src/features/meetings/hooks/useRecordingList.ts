import orderBy from 'lodash-es/orderBy';
import unionBy from 'lodash-es/unionBy';

import {flattenPages} from '@core/api/paging';
import type {QueryState} from '@core/api/QueryView';
import {useListRecordingPagesInfiniteQuery} from '@core/audio/recordingsApi';
import {useAppSelector} from '@core/store/hooks';

import {selectPendingRecordings, type ListedRecording} from '../services/pendingRecordings';

interface RecordingList extends QueryState<ListedRecording[]> {
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
}

/** The recordings of the fund or of one meeting, including those that are not uploaded yet. */
export function useRecordingList(meetingId?: string): RecordingList {
  const query = useListRecordingPagesInfiniteQuery({meetingId});
  const pendingRecordings = useAppSelector(selectPendingRecordings).filter(
    recording => !meetingId || recording.meetingId === meetingId,
  );
  const storedRecordings = flattenPages(query.currentData?.pages ?? []);
  const recordings = orderBy(
    unionBy<ListedRecording>(storedRecordings, pendingRecordings, ({id}) => id),
    ({startedAt}) => Date.parse(startedAt),
    'desc',
  );
  const hasData = query.currentData !== undefined || pendingRecordings.length > 0;
  return {...query, currentData: hasData ? recordings : undefined};
}
