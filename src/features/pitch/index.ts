import type {FeatureDefinition} from '@shared/types/feature';

export const pitchFeature: FeatureDefinition = {};
