import type {ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';

import type {baseApi} from '../api/baseApi';
import type {addTagTypes} from '../api/generated';

export type ApiDispatch = ThunkDispatch<
  {api: ReturnType<typeof baseApi.reducer>},
  unknown,
  UnknownAction
>;

/** How the queue handles one kind of write. `Payload` is persisted, so it must be plain JSON. */
export interface OperationDefinition<Payload> {
  /** Operations with the same key change the same row and are never reordered. */
  getRowKey(payload: Payload): string;
  /** Sends the idempotent request and puts its result in the cache before resolving. */
  sendRequest(payload: Payload, dispatch: ApiDispatch): Promise<unknown>;
  /** Names the change for the list of changes that could not be sent. */
  describeChange(payload: Payload): string;
  /** The queries to refetch when the server refuses the operation. */
  staleTags: (typeof addTagTypes)[number][];
  /** Whether later operations on the row are dropped when this one is refused or discarded. */
  hasDependents?: boolean;
  /** The user's typed text, which is kept as a draft when the operation is dropped. */
  getDraft?(payload: Payload): {key: string; text: string};
}
