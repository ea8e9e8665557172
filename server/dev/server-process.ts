import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const serverDirectory = fileURLToPath(new URL('..', import.meta.url));

/** Starts the production entry as a child process on a free loopback port, from source or from the build. */
export async function startServerProcess(
  entry: 'src/main.ts' | 'dist/main.js',
  environment: NodeJS.ProcessEnv,
) {
  const child = spawn(
    process.execPath,
    entry.endsWith('.ts') ? ['--import', 'tsx', entry] : [entry],
    {
      cwd: serverDirectory,
      env: {
        PATH: process.env.PATH,
        PORT: '0',
        PUBLIC_URL: 'https://noren.example.com',
        MAIL_FROM: 'Noren <noren@example.com>',
        ...environment,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exit = once(child, 'exit');

  let port: number | undefined;
  for await (const line of createInterface(child.stdout)) {
    port = JSON.parse(line).port;
    if (port) break;
  }
  if (!port) throw new Error(`The server exited before it listened, entry=${entry}`);
  // Discards the rest of the log, which would otherwise fill the pipe and block the server.
  child.stdout.resume();

  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    /** Resolves with the exit code, which is null after SIGKILL. */
    async stop(signal: 'SIGTERM' | 'SIGKILL' = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
