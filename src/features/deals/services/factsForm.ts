import isEqual from 'lodash-es/isEqual';
import pick from 'lodash-es/pick';

import type {FactsEdit, PrivateDeal} from '@core/api/generated';

import type {LogoValue} from '../hooks/useLogoUpload';

export const PRODUCT_STAGES = ['idea', 'prototype', 'beta', 'live'] as const;
export const TEAM_TRAITS = ['isFullTime', 'isTechnical', 'hasFoundedBefore'] as const;
export const SECTIONS = ['company', 'story', 'numbers', 'team'] as const;

export type Section = (typeof SECTIONS)[number];
/** The facts as text, which is how the API fills the form and receives it. */
export type TypedFacts = PrivateDeal['facts'];
export type FactName = keyof TypedFacts;

export interface FactsFormValues extends TypedFacts {
  logo: LogoValue;
}

const FACTS_BY_SECTION: Record<Section, FactName[]> = {
  company: ['name', 'website', 'description', 'sector', 'country', 'city'],
  story: ['productStage', 'demoUrl', 'problem', 'market', 'businessModel', 'advantage'],
  numbers: [
    'round',
    'currency',
    'askAmount',
    'roundSize',
    'monthlyRevenue',
    'monthlyGrowthPercent',
    'customerCount',
    'runwayMonths',
    'useOfFunds',
    'metrics',
  ],
  team: ['team'],
};

export const FACT_NAMES = Object.values(FACTS_BY_SECTION).flat();

export const EMPTY_FACTS: TypedFacts = {
  name: '',
  website: '',
  description: '',
  sector: '',
  country: '',
  city: '',
  productStage: '',
  demoUrl: '',
  problem: '',
  market: '',
  businessModel: '',
  advantage: '',
  round: '',
  currency: '',
  askAmount: '',
  roundSize: '',
  monthlyRevenue: '',
  monthlyGrowthPercent: '',
  customerCount: '',
  runwayMonths: '',
  useOfFunds: '',
  metrics: [],
  team: [],
};

/** The logo and any field that is not a fact are in the first section. */
export function findSection(fieldName: string | undefined): Section {
  return (
    SECTIONS.find(section => FACTS_BY_SECTION[section].some(name => name === fieldName)) ??
    'company'
  );
}

export function buildFormValues(source: {
  facts: TypedFacts;
  logoUrl: string | null;
}): FactsFormValues {
  return {...source.facts, logo: {url: source.logoUrl}};
}

/** Unchanged facts are left out, so that they cannot overwrite another person's edit. */
export function pickChangedFacts(values: TypedFacts, savedValues: TypedFacts): FactsEdit['facts'] {
  return pick(
    values,
    FACT_NAMES.filter(name => !isEqual(values[name], savedValues[name])),
  );
}
