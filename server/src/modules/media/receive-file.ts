import { open } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { DomainError } from '../../errors.js';
import { openUploadedFile } from '../../http/upload.js';
import { identifyFormat, MAX_VIDEO_BYTES, type MediaFormat } from './formats.js';

/** Covers the signature of every supported format. */
const SIGNATURE_BYTES = 64;
/** Allows for the boundaries and part headers that `Content-Length` counts besides the file. */
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

function requireSizeWithinLimit({ kind, maxBytes }: MediaFormat, byteCount: number): void {
  if (byteCount <= maxBytes) return;
  throw new DomainError(
    'tooLarge',
    `${kind}_too_large`,
    `The ${kind} exceeds maxBytes=${maxBytes}`,
  );
}

/**
 * Streams the request's file part to `outputPath`. The format is identified from the first bytes, so a wrong type,
 * a declared size over the limit or a refusal by `authorizeFormat` ends the upload at its start.
 */
export async function receiveFile(
  request: IncomingMessage,
  outputPath: string,
  authorizeFormat: (format: MediaFormat) => void,
): Promise<MediaFormat> {
  const declaredBytes = Number(request.headers['content-length'] ?? 0) - MULTIPART_OVERHEAD_BYTES;
  let signature = Buffer.alloc(0);
  let format: MediaFormat | undefined;
  let byteCount = 0;

  const file = await openUploadedFile({ env: { incoming: request } }, MAX_VIDEO_BYTES);
  const output = await open(outputPath, 'wx');
  try {
    for await (const chunk of file) {
      byteCount += chunk.length;
      if (!format) {
        signature = Buffer.concat([signature, chunk]);
        if (signature.length >= SIGNATURE_BYTES) {
          format = await identifyFormat(signature);
          authorizeFormat(format);
        }
      }
      if (format) requireSizeWithinLimit(format, Math.max(declaredBytes, byteCount));
      await output.appendFile(chunk);
    }
  } finally {
    await output.close();
  }
  if (!format) {
    throw new DomainError(
      'unsupportedType',
      'media_type_unsupported',
      `The file is too short to be a photo or a video, received byteCount=${byteCount}`,
    );
  }
  return format;
}
