import type {WidgetServices} from '@shared/types/platform/widgets';

import NativeWidgetStore from './specs/NativeWidgetStore';

export function createWidgetServices(): WidgetServices {
  return {
    widgets: {
      writeSnapshot: snapshot => NativeWidgetStore.writeSnapshot(JSON.stringify(snapshot)),
      clearSnapshot: () => NativeWidgetStore.clearSnapshot(),
    },
  };
}
