import { writeFile } from 'node:fs/promises';
import { createApp } from '../src/app.js';
import { createDependencies } from '../src/dependencies.js';
import { createDevelopmentConfig } from './development-config.js';

// The pool connects on first use, so this needs no running database.
const app = createApp(createDependencies(createDevelopmentConfig({})));
const document = app.getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: 'Noren API', version: '1.0.0' },
  security: [{ session: [] }],
});
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
