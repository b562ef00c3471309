import deburr from 'lodash-es/deburr';

/** Removes the case and accents that a search ignores. */
export function normalizeSearchText(text: string): string {
  return deburr(text).toLowerCase();
}
