import type { Context as HttpContext } from 'hono';

/** Holds immutable files by key. Access rules and metadata are in PostgreSQL. */
export interface MediaStore {
  /** Runs `run` with a local path for an upload in progress, and removes whatever is left there. */
  withStagingFile<Result>(run: (stagingPath: string) => Promise<Result>): Promise<Result>;
  /** Removes the staging files that a crashed process left behind. */
  deleteStagingFiles(modifiedBefore: Date): Promise<void>;
  /** Stores a staging file without reading it into memory. */
  moveFile(key: string, stagingPath: string): Promise<void>;
  writeFile(key: string, bytes: Uint8Array): Promise<void>;
  /** Succeeds if the file is already gone. */
  deleteFile(key: string): Promise<void>;
  /** Responds with the file or its requested range. Resolves with undefined if the file is missing. */
  serveFile(key: string, c: HttpContext): Promise<Response | undefined>;
}

interface StoredFile {
  companyId: string;
  storagePath: string;
}

export function getMediaKey({ companyId, storagePath }: StoredFile): string {
  return `${companyId}/${storagePath}`;
}

export function getThumbnailKey({ companyId, storagePath }: StoredFile): string {
  return `${companyId}/thumbnails/${storagePath}`;
}
