import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  writeSnapshot(json: string): void;
  clearSnapshot(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WidgetStore');
