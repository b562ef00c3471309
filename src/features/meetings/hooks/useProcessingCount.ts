import {useCountRecordingsQuery} from '@core/api/generated';
import {useAppSelector} from '@core/store/hooks';

import {selectPendingRecordings} from '../services/pendingRecordings';

/** The number of the fund's recordings that are being uploaded or processed. */
export function useProcessingCount(): number {
  const {data} = useCountRecordingsQuery();
  const uploadingCount = useAppSelector(
    state => selectPendingRecordings(state).filter(item => item.state === 'uploading').length,
  );
  return (data?.processingCount ?? 0) + uploadingCount;
}
