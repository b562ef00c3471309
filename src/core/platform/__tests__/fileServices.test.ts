import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {viewDocument} from '@react-native-documents/viewer';
import BlobUtil from 'react-native-blob-util';
import {launchImageLibrary} from 'react-native-image-picker';
import Share from 'react-native-share';

import {files} from '../files';
import {pickers} from '../pickers';
import {sharing} from '../sharing';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: {UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE'},
  isErrorWithCode: error => 'code' in error,
  viewDocument: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: {
    dirs: {CacheDir: '/cache', DocumentDir: '/documents'},
    stat: async () => ({size: '2048'}),
    exists: jest.fn(),
    isDir: jest.fn(),
    mkdir: jest.fn(),
    mv: jest.fn(),
    slice: jest.fn(),
    unlink: jest.fn(),
  },
}));

const PDF_FIELDS = {name: 'Q1/Q2 #1.pdf', contentType: 'application/pdf'};
const LOCAL_FILE = {...PDF_FIELDS, uri: 'file:///cache/my%20deck', sizeBytes: 2048};
const REMOTE_FILE = {...PDF_FIELDS, url: 'http://api.test/media/1'};

function buildNativeError(code) {
  return Object.assign(new Error(code), {code});
}

function stubDownload(status) {
  BlobUtil.config.mockReturnValue({fetch: async () => ({info: () => ({status})})});
}

beforeEach(() => {
  jest.resetAllMocks();
  stubDownload(200);
  pick.mockResolvedValue([
    {uri: 'content://downloads/7', name: PDF_FIELDS.name, type: PDF_FIELDS.contentType},
  ]);
});

describe('pickDocument', () => {
  it('returns a local copy of a content URI', async () => {
    keepLocalCopy.mockResolvedValue([{status: 'success', localUri: LOCAL_FILE.uri}]);

    expect(await pickers.pickDocument()).toEqual(LOCAL_FILE);
  });

  it('returns null when the user cancels', async () => {
    pick.mockRejectedValue(buildNativeError('OPERATION_CANCELED'));

    expect(await pickers.pickDocument()).toBeNull();
  });

  it('rejects when the picker fails', async () => {
    pick.mockRejectedValue(buildNativeError('UNABLE_TO_OPEN_FILE_TYPE'));

    await expect(pickers.pickDocument()).rejects.toThrow('UNABLE_TO_OPEN_FILE_TYPE');
  });

  it('rejects when the copy fails', async () => {
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'no space left'}]);

    await expect(pickers.pickDocument()).rejects.toThrow('no space left');
  });
});

describe('pickImage', () => {
  it.each([
    ['IMG_1.jpg', 'image/jpg', 'IMG_1.jpg', 'image/jpeg'],
    ['IMG_1.heic', 'image/heic', 'IMG_1.jpg', 'image/jpeg'],
    ['logo.png', 'image/png', 'logo.png', 'image/png'],
  ])('describes %s (%s) as %s (%s)', async (fileName, type, name, contentType) => {
    launchImageLibrary.mockResolvedValue({assets: [{uri: 'file:///cache/1', fileName, type}]});

    expect(await pickers.pickImage()).toMatchObject({name, contentType});
  });

  it('returns null when the user cancels', async () => {
    launchImageLibrary.mockResolvedValue({didCancel: true});

    expect(await pickers.pickImage()).toBeNull();
  });

  it.each(['permission', 'others'])('rejects on the error code %s', async errorCode => {
    launchImageLibrary.mockResolvedValue({errorCode});

    await expect(pickers.pickImage()).rejects.toThrow(errorCode);
  });
});

describe('files', () => {
  const range = {start: 0, end: 1024};

  it('slices the decoded path of a URI', async () => {
    await files.appendChunk({append: jest.fn()}, LOCAL_FILE, range);

    expect(BlobUtil.fs.slice).toHaveBeenCalledWith('/cache/my deck', expect.any(String), 0, 1024);
  });

  it('deletes the appended chunk when it is released', async () => {
    BlobUtil.fs.exists.mockResolvedValue(true);
    const form = {append: jest.fn()};
    const releaseChunk = await files.appendChunk(form, LOCAL_FILE, range);

    await releaseChunk();

    const [deletedPath] = BlobUtil.fs.unlink.mock.lastCall;
    expect(form.append.mock.lastCall[1].uri).toBe(`file://${deletedPath}`);
  });

  it('rejects a chunk of a file that no longer exists', async () => {
    BlobUtil.fs.slice.mockRejectedValue(buildNativeError('ENOENT'));

    const append = files.appendChunk({append: jest.fn()}, LOCAL_FILE, range);

    await expect(append).rejects.toThrow('ENOENT');
  });

  it('finds a persisted file after iOS has moved the container', async () => {
    const file = {...LOCAL_FILE, uri: 'file:///old-container/unsent-files/1.aac'};

    await files.appendChunk({append: jest.fn()}, file, range);

    expect(BlobUtil.fs.slice.mock.lastCall[0]).toBe('/documents/unsent-files/1.aac');
  });

  it('moves a picked file out of the cache', async () => {
    const {uri} = await files.persistFile(LOCAL_FILE);

    expect(uri).toMatch(/^file:\/\/\/documents\/unsent-files\/[\w-]+\.pdf$/);
  });

  it('rejects when the move fails', async () => {
    BlobUtil.fs.mv.mockRejectedValue(new Error('mv failed'));

    await expect(files.persistFile(LOCAL_FILE)).rejects.toThrow('mv failed');
  });

  it('treats a missing file as deleted', async () => {
    BlobUtil.fs.exists.mockResolvedValue(false);
    BlobUtil.fs.unlink.mockRejectedValue(new Error('failed to delete'));

    await expect(files.deleteFile(LOCAL_FILE)).resolves.toBeUndefined();
  });
});

describe('sharing', () => {
  it('opens a download under its encoded name', async () => {
    await sharing.openFile(REMOTE_FILE);

    expect(viewDocument.mock.lastCall[0].uri).toMatch(/\/Q1_Q2%20%231\.pdf$/);
  });

  it('rejects when the link has expired', async () => {
    stubDownload(403);

    await expect(sharing.openFile(REMOTE_FILE)).rejects.toThrow('403');
  });

  it('offers the share sheet when no app can show the file', async () => {
    viewDocument.mockRejectedValue(buildNativeError('UNABLE_TO_OPEN_FILE_TYPE'));

    await sharing.openFile(REMOTE_FILE);

    expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({type: 'application/pdf'}));
  });

  it('rejects when the viewer fails', async () => {
    viewDocument.mockRejectedValue(buildNativeError('NULL_PRESENTER'));

    await expect(sharing.openFile(REMOTE_FILE)).rejects.toThrow('NULL_PRESENTER');
  });

  it.each([
    ['shareFile', REMOTE_FILE],
    ['shareText', 'Apply here'],
  ])('does not let a cancelled %s fail', async (methodName, content) => {
    await sharing[methodName](content);

    expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({failOnCancel: false}));
  });
});
