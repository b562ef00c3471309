import {errorCodes, isErrorWithCode, keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {launchImageLibrary, type Asset, type ImageLibraryOptions} from 'react-native-image-picker';

import type {LocalFile, PickerService} from '@shared/types/platform/files';

import {convertUriToPath} from './filePaths';

const MAX_IMAGE_SIDE_PX = 2560;

/** A `quality` below 1 re-encodes HEIC as JPEG; the size keeps a photo within the image limit. */
const IMAGE_OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  quality: 0.9,
  maxWidth: MAX_IMAGE_SIDE_PX,
  maxHeight: MAX_IMAGE_SIDE_PX,
};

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

/** iOS reports a JPEG as `image/jpg`, and Android keeps the name and type of a re-encoded original. */
function describeImage(uri: string, {fileName = 'image', type}: Asset): Promise<LocalFile> {
  const keepsFormat = type === 'image/png' || (type === 'image/gif' && Platform.OS === 'ios');
  return keepsFormat
    ? describeLocalFile(uri, fileName, type)
    : describeLocalFile(uri, fileName.replace(/(\.\w+)?$/, '.jpg'), 'image/jpeg');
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
    const {assets, errorCode} = await launchImageLibrary(IMAGE_OPTIONS);
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with errorCode '${errorCode}'`);
    }
    const [asset] = assets ?? [];
    return asset?.uri ? describeImage(asset.uri, asset) : null;
  },
};
