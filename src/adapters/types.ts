import type { ComponentType } from 'react';
import type { DetectedCode } from '../domain/scanning/cameraFilter';
import type { AppearanceSetting } from '../domain/setup/appearanceSetting';

/** String values by key. Every method rejects when the device's storage fails. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

interface TcpConnectOptions {
  host: string;
  port: number;
  onConnect(): void;
  onData(bytes: Uint8Array): void;
  /** Called when connecting fails or the connection ends. May be called more than once. */
  onClose(): void;
}

export interface TcpSocket {
  /** Valid only after `onConnect`. May stay pending on failure, so callers set a deadline. */
  write(bytes: Uint8Array): Promise<void>;
  /** Closes the connection, or aborts connecting. Call it only after writes have resolved. */
  close(): void;
}

export interface TcpAdapter {
  connect(options: TcpConnectOptions): TcpSocket;
}

/**
 * `transient`: the camera continues or restarts by itself. `busy`: it starts when another app
 * releases it. `fatal`: it stays stopped.
 */
export type CameraErrorKind = 'transient' | 'busy' | 'fatal';

export interface CameraViewProps {
  /** Must be false before the view unmounts, or iOS keeps the screen awake and the torch on. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every analysed frame that contains at least one code. */
  onCodesDetected(codes: DetectedCode[]): void;
  onStarted(): void;
  onStopped(): void;
  onError(error: unknown, kind: CameraErrorKind): void;
}

export interface CameraAdapter {
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Returns null when the device has no camera. */
  getCapabilities(): { hasTorch: boolean } | null;
  /** Fills its parent with the camera image. */
  CameraView: ComponentType<CameraViewProps>;
}

export type NetworkType = 'wifi' | 'ethernet' | 'cellular' | 'none' | 'other';

export interface NetworkAdapter {
  getNetworkType(): Promise<NetworkType>;
}

export interface DeviceInfoAdapter {
  getDeviceName(): Promise<string>;
  isTablet(): boolean;
}

export type SoundName = 'scan_success' | 'scan_failure';

export interface SoundAdapter {
  playSound(name: SoundName): void;
}

export type HapticName = 'tap' | 'success' | 'failure';

export interface HapticsAdapter {
  triggerHaptic(name: HapticName): void;
}

export interface AppearanceAdapter {
  /** Sets the appearance of what the system draws: the keyboard, the cursor and the navigation bar. */
  applySetting(setting: AppearanceSetting): void;
}

/** Every device capability that the app uses. Adapters only translate calls. */
export interface DeviceAdapters {
  storage: KeyValueStorage;
  /** The Keychain or Keystore. */
  secureStorage: KeyValueStorage;
  tcp: TcpAdapter;
  camera: CameraAdapter;
  network: NetworkAdapter;
  deviceInfo: DeviceInfoAdapter;
  sound: SoundAdapter;
  haptics: HapticsAdapter;
  appearance: AppearanceAdapter;
}
