import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  beginSession(title: string, message: string): Promise<void>;
  updateNotification(title: string, message: string): void;
  endSession(): void;
  readonly onInterruption: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('RecordingSession');
