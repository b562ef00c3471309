import {useTranslation} from 'react-i18next';

import {useGetFactOptionsQuery} from '@core/api/generated';
import {ROUNDS} from '@shared/constants/rounds.config';

import {PRODUCT_STAGES} from '../services/factsForm';

const CHOICES_LIFETIME_SEC = 60 * 60;
export const CHOICES_QUERY_OPTIONS = {refetchOnMountOrArgChange: CHOICES_LIFETIME_SEC};

interface Choice {
  value: string;
  label: string;
}

type ChoiceFact = 'sector' | 'country' | 'currency' | 'round' | 'productStage';

/** The choices of each fact that is picked from a list. */
export function useFactChoices(): Record<ChoiceFact, Choice[]> {
  const {t} = useTranslation(['deals', 'common']);
  const {data} = useGetFactOptionsQuery(undefined, CHOICES_QUERY_OPTIONS);
  const {sectors = [], countries = [], currencies = []} = data ?? {};
  return {
    sector: sectors.map(sector => ({value: sector, label: sector})),
    country: countries.map(({code, name}) => ({value: code, label: name})),
    currency: currencies.map(({code, name}) => ({value: code, label: `${name} (${code})`})),
    round: ROUNDS.map(round => ({value: round, label: t(`common:rounds.${round}`)})),
    productStage: PRODUCT_STAGES.map(stage => ({value: stage, label: t(`productStages.${stage}`)})),
  };
}

/** A stored value that is not among `choices`, such as an imported sector, is its own label. */
export function getChoiceLabel(choices: Choice[], value: string): string {
  return choices.find(choice => choice.value === value)?.label ?? value;
}
