import escapeRegExp from 'lodash-es/escapeRegExp';
import sortBy from 'lodash-es/sortBy';

import type {Member} from '@core/api/generated';
import {normalizeSearchText} from '@shared/utils/search';

/** An "@" that starts a word, and what follows it up to the end of the text. */
const PARTIAL_MENTION_PATTERN = /(^|\s)@([^@\n]*)$/;

/** Returns the members with a word in their name that starts as the mention being typed does. */
export function suggestMembers(text: string, members: Member[]): Member[] {
  const typedName = PARTIAL_MENTION_PATTERN.exec(text)?.[2];
  if (typedName === undefined) {
    return [];
  }
  return members.filter(({name}) =>
    ` ${normalizeSearchText(name)}`.includes(` ${normalizeSearchText(typedName)}`),
  );
}

export function completeMention(text: string, name: string): string {
  return `${text.slice(0, text.lastIndexOf('@'))}@${name} `;
}

/** Splits `text` so that each of `mentions` is a segment of its own. */
export function splitAtMentions(text: string, mentions: string[]): string[] {
  if (mentions.length === 0) {
    return [text];
  }
  const alternatives = sortBy(mentions, mention => -mention.length).map(escapeRegExp);
  return text.split(new RegExp(`\\B(${alternatives.join('|')})(?!\\w)`));
}
