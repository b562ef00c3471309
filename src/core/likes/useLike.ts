import findLast from 'lodash-es/findLast';

import {usePlatform} from '@shared/hooks/usePlatform';

import type {ApplicationCard} from '../api/generated';
import {useCurrentCard} from '../applications/useCurrentCard';
import {enqueueOperation} from '../offlineQueue/queueThunks';
import {selectOperations} from '../offlineQueue/selectors';
import {useCurrentUser} from '../session/useCurrentUser';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import type {RootState} from '../store/types';

interface LikeState {
  isLiked: boolean;
  likerIds: string[];
  likeCount: number;
  toggleLike: () => void;
}

function selectPendingLike(state: RootState, applicationId: string): boolean | undefined {
  const likeOperations = selectOperations(state).filter(operation => operation.kind === 'setLike');
  return findLast(likeOperations, ({payload}) => payload.applicationId === applicationId)?.payload
    .isLiked;
}

/** The likes of `card`, including the user's own queued change. */
export function useLike(card: ApplicationCard): LikeState {
  const dispatch = useAppDispatch();
  const {haptics} = usePlatform();
  const {id: userId} = useCurrentUser();
  const storedLikerIds = useCurrentCard(card).likerIds;
  const pendingLike = useAppSelector(state => selectPendingLike(state, card.id));
  const isLiked = pendingLike ?? storedLikerIds.includes(userId);
  const colleagueIds = storedLikerIds.filter(likerId => likerId !== userId);
  const likerIds = isLiked ? [userId, ...colleagueIds] : colleagueIds;

  function toggleLike(): void {
    haptics.playFeedback('selection');
    const payload = {applicationId: card.id, applicationName: card.name, isLiked: !isLiked};
    dispatch(enqueueOperation({kind: 'setLike', payload}));
  }

  return {isLiked, likerIds, likeCount: likerIds.length, toggleLike};
}
