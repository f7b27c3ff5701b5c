import type { ComponentType } from 'react';

import type { ThemePreference } from '../domain/settings';
import type { CatalogApi } from './catalogApi';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export interface ScannerProps {
  isTorchOn: boolean;
  /** Called for every frame that shows a code. `data` is not validated. */
  onRead: (data: string | undefined) => void;
  onError: () => void;
}

export interface CameraService {
  Scanner: ComponentType<ScannerProps>;
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
}

export interface LocationService {
  /** Asks for permission. Resolves to an ISO 3166-1 code, or to null on denial or any failure. */
  detectCountryCode(): Promise<string | null>;
}

export interface HapticsService {
  signalSuccess(): void;
  signalSelection(): void;
}

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface ToastService {
  /** `bottomOffset` is the distance in dp to keep from the bottom of the screen. */
  showToast(toast: Toast, bottomOffset: number): void;
}

export interface LinkService {
  /** Rejects when the link cannot be opened. */
  openUrl(url: string): Promise<void>;
  shareMessage(message: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface NetworkService {
  /** Reports the current state and each change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface SystemService {
  appVersion: string;
  /** ISO 639-1 codes in the user's order of preference. */
  getDeviceLanguages(): string[];
  /** Themes the views that the system draws: dialogs, the keyboard and the root view. */
  applyTheme(preference: ThemePreference, backgroundColor: string): void;
}

/** Everything outside the app's JavaScript. The entry point passes it to `App`. */
export interface Services {
  catalogApi: CatalogApi;
  storage: KeyValueStorage;
  camera: CameraService;
  location: LocationService;
  haptics: HapticsService;
  toast: ToastService;
  links: LinkService;
  network: NetworkService;
  system: SystemService;
}
