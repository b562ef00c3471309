import {formatAmount} from '../amounts';
import {formatDuration} from '../dates';
import {describeFile} from '../files';
import {getInitials} from '../text';

it.each([
  [0, 'EUR', '€0'],
  [750_000, 'EUR', '€750K'],
  [999_900, 'USD', '$1M'],
  [1_250_000, 'GBP', '£1.25M'],
  [18_000_000, 'SEK', 'SEK\u00A018M'],
])('formats %d %s as %s', (amount, currency, expected) => {
  expect(formatAmount(amount, currency)).toBe(expected);
});

it.each([
  [15.9, '0:15'],
  [768, '12:48'],
  [3725, '1:02:05'],
])('formats %d seconds as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

it.each([
  ['Cap table.pdf', 188_000, 'PDF · 184 KB'],
  ['notes', 2_621_440, '2.5 MB'],
])('describes the file %s', (name, sizeBytes, expected) => {
  expect(describeFile({name, sizeBytes})).toBe(expected);
});

it.each([
  [' maya  chen lee', 'MC'],
  ['Émile', 'É'],
  ['Birch & Søn Capital', 'BS'],
  ['Acme (UK)', 'AU'],
])('takes the initials of "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
