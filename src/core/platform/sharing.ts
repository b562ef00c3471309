import {errorCodes, isErrorWithCode, viewDocument} from '@react-native-documents/viewer';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import type {RemoteFile, SharingService} from '@shared/types/platform/files';
import {createId} from '@shared/utils/ids';

import {convertPathToUri, getDownloadDirectory} from './filePaths';

/** Resolves to the `file://` URI of a copy that has the file's own name. */
async function downloadFile({url, name}: RemoteFile): Promise<string> {
  const path = `${getDownloadDirectory()}/${createId()}/${name.replace(/[/\\]/g, '_')}`;
  const response = await BlobUtil.config({path}).fetch('GET', url);
  const {status} = response.info();
  if (status !== 200) {
    throw new Error(`download failed with HTTP status ${status}`);
  }
  return convertPathToUri(path);
}

async function shareLocalFile(uri: string, contentType: string): Promise<void> {
  await Share.open({url: uri, type: contentType, failOnCancel: false});
}

export const sharing: SharingService = {
  async openFile(file) {
    const uri = await downloadFile(file);
    try {
      await viewDocument({uri, mimeType: file.contentType});
    } catch (error) {
      if (!isErrorWithCode(error) || error.code !== errorCodes.UNABLE_TO_OPEN_FILE_TYPE) {
        throw error;
      }
      // No installed app shows this type, but the user can still save or forward the file.
      await shareLocalFile(uri, file.contentType);
    }
  },

  async shareFile(file) {
    await shareLocalFile(await downloadFile(file), file.contentType);
  },

  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },
};
