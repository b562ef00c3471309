import {useState} from 'react';

import {
  api,
  usePreviewImportMutation,
  type ImportMapping,
  type ImportOptions,
} from '@core/api/generated';
import {useAppDispatch} from '@core/store/hooks';
import {useDiscardGuard} from '@shared/hooks/useDiscardGuard';

import type {MappingProps} from '../services/mapping';
import {useImportRequest} from './useImportRequest';

export interface MappingDraft extends MappingProps {
  isSubmitting: boolean;
  requestPreview: () => Promise<void>;
  allowLeaving: () => void;
}

export function useMappingDraft(importId: string, storedMapping: ImportMapping): MappingDraft {
  const dispatch = useAppDispatch();
  const applyRequest = useImportRequest();
  const [previewImport, {isLoading}] = usePreviewImportMutation();
  const [editedOptions, setEditedOptions] = useState<ImportOptions>();
  const allowLeaving = useDiscardGuard(editedOptions !== undefined);
  const mapping = {...storedMapping, options: editedOptions ?? storedMapping.options};

  async function requestPreview(): Promise<void> {
    if (await applyRequest(previewImport({importId, importOptions: mapping.options}))) {
      dispatch(api.util.updateQueryData('getImportMapping', {importId}, () => mapping));
    }
  }

  return {
    mapping,
    onChange: setEditedOptions,
    isSubmitting: isLoading,
    requestPreview,
    allowLeaving,
  };
}
