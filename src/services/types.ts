import type {ComponentType} from 'react';

import type {ShareApi} from './shareApi/types';

/** Device storage. `setMany` is atomic, and so is `removeMany` for up to 999 keys. */
export interface KeyValueStore {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Secure storage for the sign-in token. */
export interface TokenStore {
  readToken(): Promise<string | undefined>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface ScannerViewProps {
  /** The camera runs only while this is true. */
  isActive: boolean;
  /** Called repeatedly while a QR code is in view. */
  onScan(text: string): void;
  /** Called when the device has no camera or the camera fails. */
  onError(): void;
}

export interface QrScanner {
  /** Resolves to true when the camera permission is granted. */
  requestPermission(): Promise<boolean>;
  openPermissionSettings(): Promise<void>;
  /** The camera preview. It fills its parent. */
  ScannerView: ComponentType<ScannerViewProps>;
}

export interface ShareSheet {
  shareText(content: {title: string; message: string}): Promise<void>;
}

export interface Haptics {
  playTick(): void;
}

/** Keeps the display on between `acquire` and `release`. */
export interface WakeLock {
  acquire(): void;
  release(): void;
}

export interface ScreenReader {
  isEnabled(): Promise<boolean>;
}

/** Everything that stores data or reaches the device or the network. */
export interface Services {
  keyValueStore: KeyValueStore;
  tokenStore: TokenStore;
  shareApi: ShareApi;
  qrScanner: QrScanner;
  shareSheet: ShareSheet;
  haptics: Haptics;
  wakeLock: WakeLock;
  screenReader: ScreenReader;
}
