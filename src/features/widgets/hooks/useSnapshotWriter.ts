import isEqual from 'lodash-es/isEqual';
import {useEffect, useRef} from 'react';

import {selectUser} from '@core/session/sessionSlice';
import {useAppDispatch} from '@core/store/hooks';
import type {AppThunk} from '@core/store/types';
import type {WidgetSnapshot} from '@shared/types/platform/widgets';

function writeSnapshot(snapshot: WidgetSnapshot): AppThunk {
  return (_dispatch, getState, {platform}) => {
    // An effect that was pending at sign-out must not restore the cleared snapshot.
    if (selectUser(getState())) {
      platform.widgets.writeSnapshot(snapshot);
    }
  };
}

/** Writes `snapshot` for the widgets whenever its content changes. */
export function useSnapshotWriter(snapshot: WidgetSnapshot): void {
  const dispatch = useAppDispatch();
  const writtenSnapshot = useRef<WidgetSnapshot>(null);

  useEffect(() => {
    if (!isEqual(snapshot, writtenSnapshot.current)) {
      writtenSnapshot.current = snapshot;
      dispatch(writeSnapshot(snapshot));
    }
  }, [dispatch, snapshot]);
}
