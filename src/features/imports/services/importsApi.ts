import {
  api,
  type ImportPage,
  type ImportSummary,
  type ListImportRowsApiArg,
  type RowReportPage,
} from '@core/api/generated';
import {CURSOR_PAGING} from '@core/api/paging';

const POLL_INTERVAL_MS = 700;
const PENDING_STATES = ['analyzing', 'previewing', 'importing', 'undoing'] as const;

export type PendingState = (typeof PENDING_STATES)[number];

export const {useListImportPagesInfiniteQuery, useListImportRowPagesInfiniteQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      listImportPages: build.infiniteQuery<ImportPage, void, string | null>({
        infiniteQueryOptions: CURSOR_PAGING,
        providesTags: ['imports'],
        query: ({pageParam}) => ({url: '/imports', params: {cursor: pageParam}}),
      }),
      listImportRowPages: build.infiniteQuery<RowReportPage, ListImportRowsApiArg, string | null>({
        infiniteQueryOptions: CURSOR_PAGING,
        providesTags: ['imports'],
        query: ({queryArg: {importId, filter}, pageParam}) => ({
          url: `/imports/${importId}/rows`,
          params: {filter, cursor: pageParam},
        }),
      }),
    }),
  });

export function isImportPending({state}: ImportSummary): boolean {
  return PENDING_STATES.some(pendingState => pendingState === state);
}

/** Jobs of imports and exports send no progress events. */
export function getPollingOptions(isPending: boolean): {pollingInterval: number} {
  return {pollingInterval: isPending ? POLL_INTERVAL_MS : 0};
}
