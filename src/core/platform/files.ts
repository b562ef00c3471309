import BlobUtil from 'react-native-blob-util';

import type {FileService} from '@shared/types/platform/files';
import {createId} from '@shared/utils/ids';

import {
  convertPathToUri,
  convertUriToPath,
  ensurePersistentDirectory,
  getDownloadDirectory,
  getPersistentDirectory,
} from './filePaths';

async function deletePath(path: string): Promise<void> {
  // Android rejects `unlink` for a file that the system has already purged.
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
}

export const files: FileService = {
  async appendChunk(form, file, {start, end}) {
    const chunkPath = `${BlobUtil.fs.dirs.CacheDir}/${createId()}.chunk`;
    await BlobUtil.fs.slice(convertUriToPath(file.uri), chunkPath, start, end);
    form.append('chunk', {
      uri: convertPathToUri(chunkPath),
      name: 'chunk',
      type: 'application/octet-stream',
    });
    return () => deletePath(chunkPath);
  },

  async persistFile(file) {
    const sourcePath = convertUriToPath(file.uri);
    const directory = getPersistentDirectory();
    if (sourcePath.startsWith(directory)) {
      return file;
    }
    await ensurePersistentDirectory();
    const extension = /\.\w+$/.exec(file.name)?.[0] ?? '';
    const persistentPath = `${directory}/${createId()}${extension}`;
    await BlobUtil.fs.mv(sourcePath, persistentPath);
    return {...file, uri: convertPathToUri(persistentPath)};
  },

  deleteFile: file => deletePath(convertUriToPath(file.uri)),
  deleteDownloads: () => deletePath(getDownloadDirectory()),
};
