import type { ComponentType } from 'react';
import type { DeviceSettings } from '@/services/deviceSettings';
import type { PhotoServices, VideoServices } from './MediaServices';

interface TokenStorage {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  erase(): Promise<void>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string;
  onChange(value: string): void;
}

export interface PickedFile {
  name: string;
  content: Blob;
}

export interface FileServices {
  /** Resolves with undefined if the user cancels. */
  pickSpreadsheet(): Promise<PickedFile | undefined>;
  share(file: { name: string; mimeType: string; bytes: Uint8Array<ArrayBuffer> }): Promise<void>;
}

/** What the entry point hands to `App`: everything that only a real device provides. */
export interface PlatformServices {
  apiUrl: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
  deviceName: string;
  tokenStorage: TokenStorage;
  /** Sets the appearance of the keyboard, the system dialogs and the navigation bar. */
  setAppearance(appearance: DeviceSettings['appearance']): void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  files: FileServices;
  photos: PhotoServices;
  videos: VideoServices;
}
