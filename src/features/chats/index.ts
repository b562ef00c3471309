import type {FeatureDefinition} from '@shared/types/feature';

export {useUnreadMessageCount} from './hooks/useUnreadMessageCount';

export const chatsFeature: FeatureDefinition = {};
