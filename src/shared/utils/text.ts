import sumBy from 'lodash-es/sumBy';

const PUNCTUATION_PATTERN = /[&+/|()"“”'‘’.,\-–—]/g;

/** Skips punctuation, so that "Birch & Søn" gives "BS". */
export function getInitials(name: string): string {
  const words = name.replace(PUNCTUATION_PATTERN, '').trim().split(/\s+/).slice(0, 2);
  return words.map(word => Array.from(word)[0]?.toUpperCase()).join('');
}

/** Joins the non-empty parts as "Climate · Seed · Berlin". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the same one of `options` for the same `name`. */
export function pickByName<Option>(name: string, options: readonly [Option, ...Option[]]): Option {
  const hash = sumBy(Array.from(name), character => character.codePointAt(0) ?? 0);
  return options[hash % options.length] ?? options[0];
}
