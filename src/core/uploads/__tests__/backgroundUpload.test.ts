import {waitFor} from '@testing-library/react-native';

import {MEGABYTE} from '@shared/constants/limits.config';
import {buildErrorResponse, stubApi} from '@testing/apiServer';
import {buildUser} from '@testing/builders';
import {startRuntime} from '@testing/runtime';

import {selectOperations} from '../../offlineQueue/selectors';
import {startBackgroundUpload} from '../uploadThunks';

const FILE = {
  uri: 'file:///deck.pdf',
  name: 'deck.pdf',
  contentType: 'application/pdf',
  sizeBytes: 3 * MEGABYTE,
};
const STATUS = {id: 'upload-1', uploadUrl: '/uploads/upload-1/chunks', sizeBytes: FILE.sizeBytes};

function buildRequest(file = FILE) {
  const followUp = {kind: 'markHintSeen', payload: {hintId: 'board'}};
  return {id: 'request-1', purpose: 'document', parts: [{uploadId: 'upload-1', file}], followUp};
}

async function uploadLastMegabyte(followUpReply) {
  stubApi('POST /uploads', {...STATUS, offset: 2 * MEGABYTE});
  stubApi('POST /uploads/:id/chunks', {...STATUS, offset: FILE.sizeBytes});
  const followUpRequests = stubApi('PUT /me/hints/:id', followUpReply);
  const runtime = await startRuntime();
  await runtime.store.dispatch(startBackgroundUpload(buildRequest()));
  await waitFor(() => expect(followUpRequests).toHaveLength(1));
  return runtime;
}

it('resumes from the offset that the server reports', async () => {
  const {platform} = await uploadLastMegabyte(buildUser());

  const ranges = platform.files.appendChunk.mock.calls.map(([, , range]) => range);
  expect(ranges).toEqual([{start: 2 * MEGABYTE, end: 3 * MEGABYTE}]);
});

it('deletes the local file once the server confirms the follow-up', async () => {
  const {platform} = await uploadLastMegabyte(buildUser());

  await waitFor(() => expect(platform.files.deleteFile).toHaveBeenCalledWith(FILE));
});

it('keeps the local file when the server refuses the follow-up', async () => {
  const {platform, store} = await uploadLastMegabyte(buildErrorResponse(409, 'conflict'));

  await waitFor(() =>
    expect(selectOperations(store.getState())).toMatchObject([{hasFailed: true}]),
  );
  expect(platform.files.deleteFile).not.toHaveBeenCalled();
});

it('refuses a file past its limit at once', async () => {
  const {store} = await startRuntime();

  const upload = store.dispatch(
    startBackgroundUpload(buildRequest({...FILE, sizeBytes: 101 * MEGABYTE})),
  );

  await expect(upload).rejects.toMatchObject({code: 'file_too_large', details: {limitMb: '100'}});
});
