import { XLSX_CONTENT_TYPE } from '../spreadsheets/write-workbook.js';
import { describeFileResponse } from './router.js';

export function describeWorkbookResponse() {
  return describeFileResponse(XLSX_CONTENT_TYPE);
}

/** `fileName` may hold a user's text: it is percent-encoded as RFC 8187 requires. */
export function sendWorkbook(workbook: Buffer, fileName: string): Response {
  const encodedName = encodeURIComponent(fileName.replace(/['()*/\\]/g, '-').toWellFormed());
  return new Response(new Uint8Array(workbook), {
    headers: {
      'Content-Type': XLSX_CONTENT_TYPE,
      'Content-Disposition': `attachment; filename*=UTF-8''${encodedName}`,
    },
  });
}
