import BlobUtil from 'react-native-blob-util';

const PERSISTENT_DIRECTORY_NAME = 'unsent-files';

export function getPersistentDirectory(): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/${PERSISTENT_DIRECTORY_NAME}`;
}

export function getDownloadDirectory(): string {
  return `${BlobUtil.fs.dirs.CacheDir}/downloads`;
}

export async function ensurePersistentDirectory(): Promise<void> {
  if (!(await BlobUtil.fs.isDir(getPersistentDirectory()))) {
    await BlobUtil.fs.mkdir(getPersistentDirectory());
  }
}

/** Converts a `file://` URI to a path that is valid in this launch of the app. */
export function convertUriToPath(uri: string): string {
  const path = decodeURIComponent(uri.replace(/^file:(\/\/)?/, ''));
  // iOS moves the app's container on an update, which outdates stored absolute paths.
  const [, relativePath] = path.split(`/${PERSISTENT_DIRECTORY_NAME}/`);
  return relativePath ? `${getPersistentDirectory()}/${relativePath}` : path;
}

export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}
