import {buildMessage} from '@testing/chats';

import {mergeLatestPage} from '../messageHistory';

const HOUR_MS = 3_600_000;

function buildHistory(sequences, loadedAt = 0) {
  return {messages: sequences.map(sequence => buildMessage(sequence)), loadedAt};
}

it.each([
  ['keeps older messages that adjoin the page', [1, 2], [3, 4], 0, [1, 2, 3, 4]],
  ['drops older messages that would leave a gap', [1, 2], [4, 5], 0, [4, 5]],
  ['keeps a message that arrived during the request', [1, 3], [1, 2], 0, [1, 2, 3]],
  ['drops older messages whose file URLs may have expired', [1, 2], [3], 4 * HOUR_MS, [3]],
])('mergeLatestPage %s', (_name, heldSequences, pageSequences, loadedAt, expectedSequences) => {
  const history = buildHistory(heldSequences);

  mergeLatestPage(history, buildHistory(pageSequences, loadedAt));

  expect(history.messages.map(({sequence}) => sequence)).toEqual(expectedSequences);
});

it('keeps a message read when a slow response says otherwise', () => {
  const history = {messages: [buildMessage(1, {isRead: true})], loadedAt: 0};

  mergeLatestPage(history, buildHistory([1]));

  expect(history.messages[0].isRead).toBe(true);
});
