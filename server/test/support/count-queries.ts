import pg from 'pg';
import { vi } from 'vitest';

/** Counts the SQL statements that this process sends while `run` is pending. */
export async function countQueries(run: () => Promise<unknown>): Promise<number> {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  try {
    await run();
    return querySpy.mock.calls.length;
  } finally {
    querySpy.mockRestore();
  }
}
