import {errorCodes, isErrorWithCode, keepLocalCopy, pick} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import {launchImageLibrary} from 'react-native-image-picker';

import type {LocalFile, PickerService} from '@shared/types/platform/files';

import {convertUriToPath} from './filePaths';

async function describeLocalFile(
  uri: string,
  name: string,
  contentType?: string | null,
): Promise<LocalFile> {
  const {size} = await BlobUtil.fs.stat(convertUriToPath(uri));
  return {
    uri,
    name,
    contentType: contentType ?? 'application/octet-stream',
    sizeBytes: Number(size),
  };
}

async function pickAndCopyDocument(): Promise<LocalFile> {
  const [{uri, name, type}] = await pick();
  // A `content://` URI cannot be sliced, and its read permission ends with the process.
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'document'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return describeLocalFile(copy.localUri, name ?? 'document', type);
}

export const pickers: PickerService = {
  async pickDocument() {
    try {
      return await pickAndCopyDocument();
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },

  async pickImage() {
    // The compatible mode makes iOS convert a HEIC photo to JPEG.
    const {assets, errorCode} = await launchImageLibrary({
      mediaType: 'photo',
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with errorCode '${errorCode}'`);
    }
    const [asset] = assets ?? [];
    return asset?.uri
      ? describeLocalFile(asset.uri, asset.fileName ?? 'image.jpg', asset.type)
      : null;
  },
};
