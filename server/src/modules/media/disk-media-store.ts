import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import type { Context as HttpContext } from 'hono';
import type { MediaStore } from './media-store.js';

export class DiskMediaStore implements MediaStore {
  /** Inside the media directory, so that storing an upload is an atomic rename. */
  private readonly stagingDirectory: string;

  constructor(private readonly directory: string) {
    this.stagingDirectory = resolve(directory, 'staging');
  }

  async withStagingFile<Result>(run: (stagingPath: string) => Promise<Result>): Promise<Result> {
    await mkdir(this.stagingDirectory, { recursive: true });
    const stagingPath = join(this.stagingDirectory, randomUUID());
    try {
      return await run(stagingPath);
    } finally {
      await rm(stagingPath, { force: true });
    }
  }

  async deleteStagingFiles(modifiedBefore: Date): Promise<void> {
    await mkdir(this.stagingDirectory, { recursive: true });
    for (const fileName of await readdir(this.stagingDirectory)) {
      const path = join(this.stagingDirectory, fileName);
      // An upload that completes after `readdir` has taken its file away.
      const stats = await stat(path).catch(() => undefined);
      if (stats && stats.mtime < modifiedBefore) await rm(path, { force: true });
    }
  }

  async moveFile(key: string, stagingPath: string): Promise<void> {
    const path = resolve(this.directory, key);
    await mkdir(dirname(path), { recursive: true });
    await rename(stagingPath, path);
  }

  writeFile(key: string, bytes: Uint8Array): Promise<void> {
    return this.withStagingFile(async (stagingPath) => {
      await writeFile(stagingPath, bytes);
      await this.moveFile(key, stagingPath);
    });
  }

  deleteFile(key: string): Promise<void> {
    return rm(resolve(this.directory, key), { force: true });
  }

  async serveFile(key: string, c: HttpContext): Promise<Response | undefined> {
    const path = resolve(this.directory, key);
    const validator = c.req.header('If-Range');
    // `serveStatic` ignores `If-Range`, which asks for the whole file unless it equals `Last-Modified`.
    if (validator) {
      const stats = await stat(path).catch(() => undefined);
      if (validator !== stats?.mtime.toUTCString()) c.req.raw.headers.delete('Range');
    }
    const response = await serveStatic({ path })(c, async () => {});
    return response ?? undefined;
  }
}
