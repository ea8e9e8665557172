import type { TypedResponse } from 'hono';

/** Sends JSON that PostgreSQL built. The compiler cannot compare it with the route's schema, so a test must. */
export function sendJsonText(json: string) {
  const response = new Response(json, { headers: { 'Content-Type': 'application/json' } });
  return response as Response & TypedResponse<never, 200, 'json'>;
}
