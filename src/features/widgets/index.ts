import type {FeatureDefinition} from '@shared/types/feature';

export const widgetsFeature: FeatureDefinition = {};
