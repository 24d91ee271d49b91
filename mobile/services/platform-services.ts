import type { Device } from '@plotside/contract';
import type { ComponentType } from 'react';

export interface SecureStore {
  /** `key` must match `/^[\w.-]+$/`. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface DownloadOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Called whenever bytes arrive. */
  onProgress: () => void;
}

/**
 * One flat directory that the system never clears. Files are identified by name alone, because
 * the directory's absolute path changes with app updates on iOS.
 */
export interface FileStore {
  /** Copies a picked, resized or recorded file. Resolves to its size in bytes. */
  importFile(sourceUri: string, name: string): Promise<number>;
  /** Resolves to the size in bytes. A failed or refused download leaves no file. */
  downloadFile(url: string, name: string, options: DownloadOptions): Promise<number>;
  /** Resolves to the size in bytes. */
  writeFile(name: string, content: Uint8Array): Promise<number>;
  /** A URI for expo-image and expo-audio, valid in this process; `null` if the file is missing. */
  getFileUri(name: string): Promise<string | null>;
  /** A multipart body for axios, with the file in the field `file`. */
  createUploadForm(name: string, upload: { fileName: string; mimeType: string }): Promise<FormData>;
  listFiles(): Promise<string[]>;
  /** Succeeds when the file does not exist. */
  deleteFile(name: string): Promise<void>;
}

export interface PushClient {
  /**
   * Asks for permission if it is undetermined, and resolves to this device's token. Resolves to
   * `null` in a build without push credentials. `channelName` appears in Android's settings.
   */
  getDevice(channelName: string): Promise<Device | null>;
  /** Reports the plot of each tapped notification, including one that launched the app. */
  subscribeToTaps(listener: (plotId: string) => void): () => void;
  /** Removes the notifications of one plot, or all of them, from the tray. */
  dismissNotifications(plotId?: string): Promise<void>;
}

export interface BackgroundTask {
  /** Schedules or cancels the periodic outbox run that the system starts while the app is closed. */
  setScheduled(isScheduled: boolean): Promise<void>;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface PinMapProps {
  pin: Coordinates | null;
  accessibilityLabel: string;
  /** Omitted for a map that only displays the pin. */
  onPinChange?: (pin: Coordinates) => void;
}

/** What only a phone can do. The entry point passes the implementations to `<App>`. */
export interface PlatformServices {
  secureStore: SecureStore;
  files: FileStore;
  push: PushClient;
  backgroundTask: BackgroundTask;
  /** Fills its parent. `null` in a build without a map key. */
  PinMap: ComponentType<PinMapProps> | null;
  /** Deletes a picked, resized or recorded file from the cache directory. It never throws. */
  deleteTemporaryFile(uri: string): void;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Opens the system's share sheet. */
  shareText(message: string): Promise<unknown>;
}
