import {skipToken} from '@reduxjs/toolkit/query';
import type {ComponentProps} from 'react';

import {api, useGetImportQuery, type ImportDetail} from '@core/api/generated';
import type {QueryView} from '@core/api/QueryView';

import {getPollingOptions, isImportPending} from '../services/importsApi';

type ImportQuery = ComponentProps<typeof QueryView<ImportDetail>>['query'];

/** Loads an import, and polls for as long as its job runs. */
export function usePolledImport(importId: string | null): ImportQuery {
  const queryArg = importId ? {importId} : skipToken;
  const detail = api.endpoints.getImport.useQueryState(queryArg).currentData;
  const isPending = detail !== undefined && isImportPending(detail);
  return useGetImportQuery(queryArg, getPollingOptions(isPending));
}
