import type {FeatureDefinition} from '@shared/types/feature';

export const analyticsFeature: FeatureDefinition = {};
