import { open } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import type { Readable } from 'node:stream';
import { Busboy } from '@fastify/busboy';
import { DomainError } from '../../errors.js';
import { identifyFormat, type MediaFormat } from './formats.js';

/** Covers the signature of every supported format. */
const SIGNATURE_BYTES = 64;
/** Allows for the boundaries and part headers that `Content-Length` counts besides the file. */
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

function createMalformedError(): DomainError {
  return new DomainError(
    'invalid',
    'malformed_body',
    'Expected a complete multipart/form-data body with one file part',
  );
}

/** Yields the content of the request's file part as it arrives. */
async function* readFileChunks(request: IncomingMessage): AsyncGenerator<Buffer> {
  try {
    const parser = new Busboy({
      headers: { 'content-type': '', ...request.headers },
      limits: { files: 1, fields: 0 },
    });
    yield* await new Promise<Readable>((resolve, reject) => {
      parser.on('file', (_, file) => {
        request.on('error', (error) => file.destroy(error));
        resolve(file.on('error', reject));
      });
      parser.on('finish', reject).on('error', reject);
      if (request.destroyed) reject(request.errored);
      request.on('error', reject).pipe(parser);
    });
  } catch {
    throw createMalformedError();
  }
}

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

  const output = await open(outputPath, 'wx');
  try {
    for await (const chunk of readFileChunks(request)) {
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
