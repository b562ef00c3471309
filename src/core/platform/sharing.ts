import {viewDocument} from '@react-native-documents/viewer';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import type {RemoteFile, SharingService} from '@shared/types/platform/files';
import {createId} from '@shared/utils/ids';

import {convertPathToUri} from './filePaths';

/** Resolves to the `file://` URI of a copy that has the file's own name. */
async function downloadFile({url, name}: RemoteFile): Promise<string> {
  const path = `${BlobUtil.fs.dirs.CacheDir}/downloads/${createId()}/${name.replace(/[/\\]/g, '_')}`;
  const response = await BlobUtil.config({path}).fetch('GET', url);
  const {status} = response.info();
  if (status !== 200) {
    throw new Error(`download failed with HTTP status ${status}`);
  }
  return convertPathToUri(path);
}

export const sharing: SharingService = {
  async openFile(file) {
    await viewDocument({uri: await downloadFile(file), mimeType: file.contentType});
  },

  async shareFile(file) {
    await Share.open({url: await downloadFile(file), type: file.contentType, failOnCancel: false});
  },

  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },
};
