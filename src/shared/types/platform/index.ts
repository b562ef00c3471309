import type {ComponentType, PropsWithChildren} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import type {AudioServices} from './audio';
import type {FileService, PickerService, SharingService} from './files';
import type {PushService} from './push';
import type {WidgetServices} from './widgets';

export interface SessionTokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  loadTokens(): Promise<SessionTokens | null>;
  saveTokens(tokens: SessionTokens): Promise<void>;
  clearTokens(): Promise<void>;
}

export interface DeviceService {
  getDeviceName(): string;
  getAppVersion(): string;
  getTimeZone(): string;
  /** The ISO 3166 code of the device's region. */
  getRegion(): string;
  uses24HourClock(): boolean;
  hideSplashScreen(): void;
}

export interface HapticService {
  playFeedback(kind: 'selection' | 'impact' | 'success' | 'warning'): void;
}

export type GradientProps = PropsWithChildren<{
  colors: string[];
  /** Degrees clockwise from bottom-to-top; 180 runs from top to bottom. */
  angle: number;
  style?: StyleProp<ViewStyle>;
}>;

export interface WebPageProps {
  url: string;
  onLoadEnd: () => void;
  onError: () => void;
}

/** Mounting it shows the picker; it then calls exactly one of the two callbacks. */
export interface DateTimeDialogProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** Everything that only a phone provides. The entry point hands an implementation to `App`. */
export interface PlatformServices extends AudioServices, WidgetServices {
  tokenStorage: TokenStorage;
  device: DeviceService;
  haptics: HapticService;
  files: FileService;
  pickers: PickerService;
  sharing: SharingService;
  push: PushService;
  Gradient: ComponentType<GradientProps>;
  WebPage: ComponentType<WebPageProps>;
  DateTimeDialog: ComponentType<DateTimeDialogProps>;
}
