import type {FeatureDefinition} from '@shared/types/feature';

import {AiConsentSheet} from './components/AiConsentSheet';

export const agentFeature: FeatureDefinition = {Overlay: AiConsentSheet};
