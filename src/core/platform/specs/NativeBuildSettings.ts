import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** `DEALWAVE_API_URL` at build time; empty if it was unset. */
  getApiUrl(): string;
}

export default TurboModuleRegistry.getEnforcing<Spec>('BuildSettings');
