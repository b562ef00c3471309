import type {RemoteFile, SharingService} from '@shared/types/platform/files';

async function downloadFile({url, name}: RemoteFile): Promise<void> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`download failed with HTTP status ${response.status}`);
  }
  const href = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement('a'), {href, download: name}).click();
}

export const sharing: SharingService = {
  openFile: downloadFile,
  shareFile: downloadFile,
  shareText: text => navigator.clipboard.writeText(text),
};
