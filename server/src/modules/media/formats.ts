import { fileTypeFromBuffer } from 'file-type';
import { parseFile } from 'music-metadata';
import sharp from 'sharp';
import { DomainError } from '../../errors.js';
import type { MediaKind } from './tables.js';

export interface MediaFormat {
  kind: MediaKind;
  /** Of the stored file. */
  extension: 'jpg' | 'mp4' | 'mov';
  maxBytes: number;
}

const MAX_PHOTO_BYTES = 20 * 1024 ** 2;
export const MAX_VIDEO_BYTES = 2 * 1024 ** 3;

const photoFormat: MediaFormat = { kind: 'photo', extension: 'jpg', maxBytes: MAX_PHOTO_BYTES };
const mp4Format: MediaFormat = { kind: 'video', extension: 'mp4', maxBytes: MAX_VIDEO_BYTES };

/** HEIC is absent because sharp cannot decode it, and WebM because iOS cannot play it. */
const formatsByMimeType: Record<string, MediaFormat> = {
  'image/jpeg': photoFormat,
  'image/png': photoFormat,
  'image/webp': photoFormat,
  'video/mp4': mp4Format,
  'video/x-m4v': mp4Format,
  'video/quicktime': { ...mp4Format, extension: 'mov' },
};

const PHOTO_MAX_EDGE = 2048;
const THUMBNAIL_MAX_EDGE = 640;

export async function identifyFormat(firstBytes: Uint8Array): Promise<MediaFormat> {
  const mimeType = (await fileTypeFromBuffer(firstBytes))?.mime ?? 'unknown';
  const format = formatsByMimeType[mimeType];
  if (!format) {
    throw new DomainError(
      'unsupportedType',
      'media_type_unsupported',
      `Expected a JPEG, PNG, WebP, MP4 or QuickTime file, received mimeType=${mimeType}`,
    );
  }
  return format;
}

function createUnreadableError(kind: MediaKind): DomainError {
  return new DomainError(
    'unsupportedType',
    'media_unreadable',
    `The file cannot be decoded, kind=${kind}`,
  );
}

/** Applies the EXIF orientation. sharp then writes no metadata, so location and device data are dropped. */
export async function convertPhoto(source: string | Buffer) {
  const renderJpeg = (input: string | Buffer, maxEdge: number) =>
    sharp(input)
      .autoOrient()
      .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer();
  try {
    const full = await renderJpeg(source, PHOTO_MAX_EDGE);
    return { full, thumbnail: await renderJpeg(full, THUMBNAIL_MAX_EDGE) };
  } catch {
    throw createUnreadableError('photo');
  }
}

export async function readVideoDurationSec(path: string): Promise<number> {
  const metadata = await parseFile(path, { skipCovers: true }).catch(() => undefined);
  const { hasVideo, duration } = metadata?.format ?? {};
  if (!hasVideo || !duration || !Number.isFinite(duration)) throw createUnreadableError('video');
  return Math.max(1, Math.round(duration));
}
