import {api, type ImportDetail} from '@core/api/generated';
import {useAppDispatch} from '@core/store/hooks';
import {useToast} from '@core/toasts/useToast';

type ImportRequest = {unwrap: () => Promise<ImportDetail>};

/** Returns a function that caches the import that a request returns, or reports its failure. */
export function useImportRequest(): (request: ImportRequest) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const {showError} = useToast();
  return async function applyRequest(request) {
    try {
      const detail = await request.unwrap();
      const arg = {importId: detail.id};
      dispatch(api.util.upsertQueryEntries([{endpointName: 'getImport', arg, value: detail}]));
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
