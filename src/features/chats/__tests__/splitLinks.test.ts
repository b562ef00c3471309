import {splitLinks} from '../services/splitLinks';

it.each([
  ['See https://acme.example/demo?v=1.', ['https://acme.example/demo?v=1']],
  ['Our site (acme.com) is live', ['https://acme.com']],
  ['Write to frida@acme.io', ['mailto:frida@acme.io']],
  ['Revenue was 3.5M, see deck.pdf', []],
  ['Open dealwave://record', []],
])('finds the links in "%s"', (text, expectedUrls) => {
  const segments = splitLinks(text);

  expect(segments.flatMap(({url}) => url ?? [])).toEqual(expectedUrls);
  expect(segments.map(segment => segment.text).join('')).toBe(text);
});
