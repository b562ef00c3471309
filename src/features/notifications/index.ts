import type {FeatureDefinition} from '@shared/types/feature';

export const notificationsFeature: FeatureDefinition = {};
