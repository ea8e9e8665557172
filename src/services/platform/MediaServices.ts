import type { ComponentType } from 'react';

/** Photos that the server has not acknowledged, by storage path. They survive a restart. */
export interface PhotoFiles {
  /** Resizes the image at `sourceUri` and stores it as JPEG. */
  save(path: string, sourceUri: string): Promise<void>;
  getUri(path: string): string | undefined;
  read(path: string): Promise<Blob | undefined>;
  /** Does nothing if the photo is not on the device. */
  delete(path: string): void;
  /** `savedAt` is in milliseconds since the epoch. */
  list(): { path: string; savedAt: number }[];
}

export interface CameraProps {
  onCapture(uri: string): void;
  onClose(): void;
}

export type PhotoOrigin = 'camera' | 'library';

export interface PhotoServices {
  /** Resolves with false if the user refuses, or has refused before. */
  requestPermission(origin: PhotoOrigin): Promise<boolean>;
  openPermissionSettings(): void;
  /** Covers the screen while it is mounted. */
  Camera: ComponentType<CameraProps>;
  /** Resolves with the chosen images' URIs, or with none if the user cancels. */
  pickFromLibrary(maxCount: number): Promise<string[]>;
  files: PhotoFiles;
  /** Removes the downloaded photos, so that none outlasts its user. */
  clearCache(): Promise<void>;
}

/** A URL of the API, with the headers that authorize it. */
export interface AuthorizedSource {
  uri: string;
  headers: Record<string, string>;
}

export interface PickedVideo {
  uri: string;
  name: string;
  byteCount: number;
}

export interface VideoUploadOptions {
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress(fraction: number): void;
}

export interface VideoServices {
  /** Resolves with undefined if the user cancels. */
  pickFromLibrary(): Promise<PickedVideo | undefined>;
  /** Resolves with the URI of an image of an early frame. */
  captureFrame(video: PickedVideo): Promise<string>;
  /** Streams the video as the multipart part `file`. Rejects if it is cancelled or gets no response. */
  upload(
    video: PickedVideo,
    target: AuthorizedSource,
    options: VideoUploadOptions,
  ): Promise<{ status: number; body: string }>;
  /** Resolves with the source to give to the player. */
  openStream(source: AuthorizedSource): Promise<AuthorizedSource>;
}
