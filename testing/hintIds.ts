import {ENGLISH_STRINGS} from '../src/shared/i18n/en';

/** Test users have seen these, so that no hint covers a control. */
export const ALL_HINT_IDS = Object.values(ENGLISH_STRINGS).flatMap(strings =>
  Object.keys(strings.hints ?? {}),
);
