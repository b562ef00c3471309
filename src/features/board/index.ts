import type {FeatureDefinition} from '@shared/types/feature';

export const boardFeature: FeatureDefinition = {};
