import {i18n} from '@shared/i18n';
import {joinDetails} from '@shared/utils/text';

import type {ApplicationCard} from '../api/generated';

/** Formats as "Climate · Seed · Berlin". */
export function describeCompany({sector, round, city, country}: ApplicationCard): string {
  return joinDetails(sector, round && i18n.t(`rounds.${round}`), city ?? country);
}
