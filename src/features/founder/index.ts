import type {FeatureDefinition} from '@shared/types/feature';

export const founderFeature: FeatureDefinition = {};
