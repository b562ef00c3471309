import {toApiError, type ApiError} from '../api/errors';
import {api} from '../api/generated';
import type {ApiDispatch} from '../offlineQueue/types';
import {cardReceived} from './receivedCardsSlice';

/** Updates one card in every list; resolves to the error when it cannot be fetched. */
export async function refreshCard(
  applicationId: string,
  dispatch: ApiDispatch,
): Promise<ApiError | undefined> {
  const {data: card, error} = await dispatch(
    api.endpoints.getApplication.initiate({applicationId}, {forceRefetch: true, subscribe: false}),
  );
  if (error) {
    return toApiError(error);
  }
  if (card) {
    dispatch(cardReceived({card, receivedAt: Date.now()}));
  }
}
