import type { HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { createApp } from '../src/app.js';
import type { Dependencies } from '../src/context.js';

/** The production app behind CORS, which only the browser preview needs. */
export function createBrowserApp(dependencies: Dependencies, developmentRoutes = new Hono()) {
  const productionApp = createApp(dependencies);
  return new Hono<{ Bindings: HttpBindings }>()
    .use(cors({ exposeHeaders: ['*'], maxAge: 7200 }))
    .route('/dev', developmentRoutes)
    .all('*', (c) => productionApp.fetch(c.req.raw, c.env));
}
