import type {FeatureDefinition} from '@shared/types/feature';

import {WidgetSync} from './components/WidgetSync';

export const widgetsFeature: FeatureDefinition = {Overlay: WidgetSync};
