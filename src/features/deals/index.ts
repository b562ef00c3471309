import type {FeatureDefinition} from '@shared/types/feature';

export const dealsFeature: FeatureDefinition = {};
