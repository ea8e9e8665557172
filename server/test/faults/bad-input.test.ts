import { describe, expect, it } from 'vitest';
import { buildFileForm } from '../support/api-client.js';
import { operations } from '../support/operations.js';
import { createTestCompany } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

const NESTING_DEPTH = 100_000;
const malformedBodies = {
  truncated: '{"name": "Ba',
  empty: '',
  null: 'null',
  oversized: JSON.stringify({ name: 'x'.repeat(1024 * 1024) }),
  nested: `{"name":${'['.repeat(NESTING_DEPTH)}${']'.repeat(NESTING_DEPTH)}}`,
};
const badTexts = [
  'a\0b',
  '0000-00-00',
  '2027-02-31',
  '9999-12',
  '-1',
  '99999999999999999999',
  '%',
  '\\',
];
const badValues = [
  ...badTexts,
  '\ud800',
  'x'.repeat(50_000),
  -1,
  2 ** 31,
  1e308,
  0.5,
  null,
  [],
  {},
];

/** Returns a copy of `value` for each of its leaves, with that leaf replaced by `badValue`. */
function replaceEachLeaf(value: any, badValue: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return [badValue];
  return Object.keys(value).flatMap((key) =>
    replaceEachLeaf(value[key], badValue).map((child) =>
      Object.assign(structuredClone(value), { [key]: child }),
    ),
  );
}

describe.each(operations.map((operation) => [operation.operationId, operation] as const))(
  '%s',
  (_, operation) => {
    const { method, allowedRoles, queryNames, bodyFieldNames } = operation;

    async function arrangeRequest() {
      const testCompany = await createTestCompany(server);
      const api =
        allowedRoles === 'public' ? server.api : testCompany[allowedRoles.at(-1) ?? 'admin'].api;
      return { api, ...(await operation.arrange(testCompany)) };
    }

    it('gives no 5xx for bad path and query parameters', async () => {
      const { api, path, body } = await arrangeRequest();
      const badPaths = badTexts.flatMap((text) => [
        path.replace(/[\da-f-]{36}/, encodeURIComponent(text)),
        ...queryNames.map((name) => {
          const url = new URL(path, server.url);
          url.searchParams.set(name, text);
          return url.pathname + url.search;
        }),
      ]);

      const failures = [];
      for (const badPath of new Set(badPaths)) {
        if ((await api.sendRequest(method, badPath, body)).status >= 500) failures.push(badPath);
      }

      expect(failures).toEqual([]);
    });

    if (operation.bodyType === undefined) return;

    it('refuses malformed, oversized and deeply nested bodies', async () => {
      const { api, path, body } = await arrangeRequest();
      const contentType =
        body instanceof FormData ? 'multipart/form-data; boundary=x' : 'application/json';
      const headers = { Authorization: `Bearer ${api.token}`, 'Content-Type': contentType };

      const failures = [];
      for (const [name, malformedBody] of Object.entries(malformedBodies)) {
        const { status } = await fetch(server.url + path, { method, headers, body: malformedBody });
        // An endpoint without a `name` field ignores the nested value, like any unknown field.
        if (status >= 500 || (status < 400 && name !== 'nested')) failures.push({ name, status });
      }

      expect(failures).toEqual([]);
    });

    it('gives no 5xx for a bad value in any field', async () => {
      const { api, path, body } = await arrangeRequest();
      const badBodies =
        body instanceof FormData
          ? ['', 'a\0b', 'PK\x03\x04'].map((content) => buildFileForm(content, 'file.csv'))
          : badValues.flatMap((badValue) => [
              ...replaceEachLeaf(body, badValue),
              ...bodyFieldNames
                .filter((name) => !(name in Object(body)))
                .map((name) => ({ ...Object(body), [name]: badValue })),
            ]);

      const failures = [];
      for (const badBody of badBodies) {
        if ((await api.sendRequest(method, path, badBody)).status >= 500)
          failures.push(JSON.stringify(badBody).slice(0, 300));
      }

      expect(failures).toEqual([]);
    });
  },
);
