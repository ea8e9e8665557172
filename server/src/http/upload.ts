import type { IncomingMessage } from 'node:http';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { Busboy } from '@fastify/busboy';
import { createFieldError, DomainError } from '../errors.js';

interface UploadRequest {
  env: { incoming: IncomingMessage };
}

function createMalformedUploadError(): DomainError {
  return createFieldError('file', 'malformed_body', 'Expected a multipart body with a file part');
}

function createTooLargeError(maxBytes: number): DomainError {
  return new DomainError('tooLarge', 'upload_too_large', `File exceeds maxBytes=${maxBytes}`, {
    details: { maxMegabytes: Math.round(maxBytes / 1024 ** 2) },
  });
}

/**
 * Returns the first file part of a multipart request as a stream. The stream fails with a
 * `DomainError` when the file exceeds `maxBytes` or the request ends early.
 */
export function openUploadedFile({ env }: UploadRequest, maxBytes: number): Promise<Readable> {
  const { incoming } = env;
  return new Promise((resolve, reject) => {
    const contentType = incoming.headers['content-type'] ?? '';
    if (!/^multipart\/form-data;.*boundary=/i.test(contentType)) throw createMalformedUploadError();

    const parser = new Busboy({
      headers: { 'content-type': contentType },
      limits: { fileSize: maxBytes, files: 1 },
    });
    let openFile: Readable | undefined;
    const abortUpload = (error: DomainError) => {
      openFile?.destroy(error);
      reject(error);
      // Discards the rest of the body, so that a client that is still sending receives the response.
      incoming.unpipe(parser).resume();
    };

    parser.on('file', (_fieldName, file) => {
      openFile = file;
      file.on('limit', () => abortUpload(createTooLargeError(maxBytes)));
      // An error can precede the caller's first read, which still receives it.
      file.on('error', () => undefined);
      resolve(file);
    });
    parser.on('error', () => abortUpload(createMalformedUploadError()));
    parser.on('finish', () => reject(createMalformedUploadError()));
    incoming.on('error', () => abortUpload(createMalformedUploadError()));
    incoming.pipe(parser);
  });
}

/** Reads a small upload, such as a spreadsheet, into memory. */
export async function readUploadedFile(request: UploadRequest, maxBytes: number): Promise<Buffer> {
  const file = await openUploadedFile(request, maxBytes);
  return buffer(file).catch((error: unknown) => {
    throw error instanceof DomainError ? error : createMalformedUploadError();
  });
}
