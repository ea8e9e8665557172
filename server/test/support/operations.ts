import { readdir, readFile } from 'node:fs/promises';
import type { Role } from '../../src/modules/users/tables.js';
import type { ApiClient } from './api-client.js';
import type { TestCompany } from './test-company.js';

export interface OperationRequest {
  /** The path with its ids and query string filled in. */
  path: string;
  body?: unknown;
}

export interface OperationCase {
  /** The test company's users for whom the request succeeds. Every other role must be refused. */
  allowedRoles: Role[] | 'public';
  /**
   * What another company's admin gets for the same request: 404 for an id in the path, 422 for an id in the
   * body, or 'ownData' when the request names no record, so that the response must hold nothing of this company.
   */
  otherCompany?: 404 | 422 | 'ownData';
  /** Creates what the operation needs and returns a valid request. */
  arrange(testCompany: TestCompany): OperationRequest | Promise<OperationRequest>;
}

/** By operationId. Each file in test/operations exports one of these as `cases`. */
export type OperationCases = Record<string, OperationCase>;

export const everyRole: Role[] = ['staff', 'manager', 'admin'];

async function loadCases(): Promise<OperationCases> {
  const fileNames = await readdir(new URL('../operations', import.meta.url));
  const modules = await Promise.all(
    fileNames.map((name) => import(`../operations/${name.replace(/\.ts$/, '')}.ts`)),
  );
  return Object.assign({}, ...modules.map((module) => module.cases));
}

const document = JSON.parse(await readFile(new URL('../../openapi.json', import.meta.url), 'utf8'));

function listFieldNames(schema: any): string[] {
  const resolvedSchema = schema?.$ref
    ? document.components.schemas[schema.$ref.split('/').at(-1)]
    : schema;
  return Object.keys(resolvedSchema?.properties ?? {});
}

export const operationCases = await loadCases();

export const documentedOperations = Object.values<any>(document.paths).flatMap((pathItem) =>
  Object.entries<any>(pathItem).map(
    ([method, { operationId, security, parameters = [], requestBody }]) => ({
      operationId: operationId as string,
      method: method.toUpperCase(),
      isPublic: security?.length === 0,
      queryNames: parameters.flatMap((parameter: any) =>
        parameter.in === 'query' ? parameter.name : [],
      ) as string[],
      bodyType: Object.keys(requestBody?.content ?? {})[0],
      bodyFieldNames: listFieldNames(requestBody?.content['application/json']?.schema),
    }),
  ),
);

export const operations = documentedOperations.flatMap((operation) => {
  const operationCase = operationCases[operation.operationId];
  return operationCase ? [{ ...operation, ...operationCase }] : [];
});

export async function callOperation(
  operation: (typeof operations)[number],
  testCompany: TestCompany,
  api: ApiClient,
) {
  const { path, body } = await operation.arrange(testCompany);
  return api.sendRequest(operation.method, path, body);
}
