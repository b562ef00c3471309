import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useEffectEvent} from 'react';

import {useCreateExportMutation, useGetExportQuery, type ExportFormat} from '@core/api/generated';
import {useToast} from '@core/toasts/useToast';
import {useFileActions} from '@core/uploads/useFileActions';

import {getPollingOptions} from '../services/importsApi';

interface ExportControls {
  pendingFormat: ExportFormat | undefined;
  startExport: (format: ExportFormat) => void;
}

/** Requests an export, waits for its file and offers it in the share sheet. */
export function useExport(): ExportControls {
  const {showError} = useToast();
  const {shareFile} = useFileActions();
  const [createExport, creation] = useCreateExportMutation();
  const query = useGetExportQuery(
    creation.data ? {exportId: creation.data.id} : skipToken,
    getPollingOptions(creation.isSuccess),
  );
  const error = creation.error ?? query.error;
  const {state = 'pending', file} = query.currentData ?? {};
  const isSettled = error !== undefined || state !== 'pending';

  const finishExport = useEffectEvent(async () => {
    if (file) {
      await shareFile(file);
    } else {
      showError(error ?? {status: null, code: 'export_failed'});
    }
    creation.reset();
  });

  useEffect(() => {
    if (isSettled) {
      finishExport();
    }
  }, [isSettled]);

  return {
    pendingFormat: creation.originalArgs?.exportCreate.format,
    startExport: format => createExport({exportCreate: {format}}),
  };
}
