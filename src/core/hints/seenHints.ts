import {enqueueOperation} from '../offlineQueue/queueThunks';
import {selectOperations} from '../offlineQueue/selectors';
import {selectSeenSignInHints, signInHintSeen} from '../preferences/preferencesSlice';
import {selectUser} from '../session/sessionSlice';
import type {AppThunk, RootState} from '../store/types';

export function selectIsHintSeen(state: RootState, hintId: string): boolean {
  const user = selectUser(state);
  if (!user) {
    return selectSeenSignInHints(state).includes(hintId);
  }
  return (
    user.seenHints.includes(hintId) ||
    selectOperations(state).some(
      ({kind, payload}) => kind === 'markHintSeen' && payload.hintId === hintId,
    )
  );
}

/** Stores the dismissal on the user or, while nobody is signed in, on the device. */
export function dismissHint(hintId: string): AppThunk {
  return (dispatch, getState) => {
    if (selectUser(getState())) {
      dispatch(enqueueOperation({kind: 'markHintSeen', payload: {hintId}}));
    } else {
      dispatch(signInHintSeen(hintId));
    }
  };
}
