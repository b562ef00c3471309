import {createMemoryStorage} from '@testing/runtime';

import {createCacheStorage} from '../cacheStorage';

const KEY = 'persist:cache';

function buildEntry(overrides = {}) {
  return {endpointName: 'getFund', status: 'fulfilled', data: {name: 'Alder'}, ...overrides};
}

async function restoreQueries(queries) {
  const cacheStorage = createCacheStorage(createMemoryStorage());
  await cacheStorage.setItem(KEY, {api: {queries}});
  return (await cacheStorage.getItem(KEY)).api.queries;
}

it('does not write again when only the status of a request changes', async () => {
  const storage = {setItem: jest.fn()};
  const cacheStorage = createCacheStorage(storage);
  const fund = buildEntry();
  await cacheStorage.setItem(KEY, {api: {queries: {fund}}});

  await cacheStorage.setItem(KEY, {api: {queries: {fund: {...fund, status: 'pending'}}}});

  expect(storage.setItem).toHaveBeenCalledTimes(1);
});

it('restores a result that was being refetched as fulfilled', async () => {
  const queries = await restoreQueries({fund: buildEntry({status: 'pending'})});

  expect(queries).toEqual({fund: buildEntry()});
});

it('drops the oldest result past the size limit', async () => {
  const data = {text: 'x'.repeat(500_000)};

  const queries = await restoreQueries({
    older: buildEntry({data, fulfilledTimeStamp: 1}),
    newer: buildEntry({data, fulfilledTimeStamp: 2}),
  });

  expect(Object.keys(queries)).toEqual(['newer']);
});
