import {useMediaUrl} from '@shared/hooks/useMediaUrl';
import {usePlatform} from '@shared/hooks/usePlatform';
import type {LocalFile, RemoteFile} from '@shared/types/platform/files';

import {useToast} from '../toasts/useToast';

interface FileActions {
  pickDocument: () => Promise<LocalFile | null>;
  pickImage: () => Promise<LocalFile | null>;
  openFile: (file: RemoteFile) => Promise<unknown>;
  shareFile: (file: RemoteFile) => Promise<unknown>;
}

/** The device's pickers and viewer, with any failure reported to the user instead of thrown. */
export function useFileActions(): FileActions {
  const {pickers, sharing} = usePlatform();
  const resolveMediaUrl = useMediaUrl();
  const {showError} = useToast();

  function reportFailure(code: string): null {
    showError({status: null, code});
    return null;
  }

  function resolveFile(file: RemoteFile): RemoteFile {
    return {...file, url: resolveMediaUrl(file.url)};
  }

  return {
    pickDocument: () => pickers.pickDocument().catch(() => reportFailure('file_unreadable')),
    pickImage: () => pickers.pickImage().catch(() => reportFailure('file_unreadable')),
    openFile: file =>
      sharing.openFile(resolveFile(file)).catch(() => reportFailure('file_open_failed')),
    shareFile: file =>
      sharing.shareFile(resolveFile(file)).catch(() => reportFailure('file_open_failed')),
  };
}
