import {useCurrentUser} from '../session/useCurrentUser';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {draftChanged} from './draftsSlice';

/** Input text that survives leaving the screen and restarting the app. */
export function useDraft(key: string): [string, (text: string) => void] {
  const dispatch = useAppDispatch();
  const {id: userId} = useCurrentUser();
  const draftText = useAppSelector(state => state.drafts.textsByUserId[userId]?.[key] ?? '');
  return [draftText, text => dispatch(draftChanged({userId, key, text}))];
}
