import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';

import { expect } from '@playwright/test';

import { API_PORT, DATABASE_URL } from './addresses';

const PORT = API_PORT + 1;
const START_TIMEOUT_MS = 120_000;

/**
 * A second development server, with its own port and database, that a test can kill.
 * Both are fixed, so only one spec file can use it.
 */
export function createServerProcess() {
  let child: ChildProcess | null = null;

  async function startServer(...serverArguments: string[]) {
    child = spawn('npm', ['run', '--silent', 'dev:server', '--', ...serverArguments], {
      env: {
        ...process.env,
        HOST: '127.0.0.1',
        PORT: String(PORT),
        DATABASE_URL: `${DATABASE_URL}_restart`,
      },
      stdio: ['ignore', 'ignore', 'inherit'],
      // A process group of its own lets one signal reach npm, uv and Python.
      detached: true,
    });
    await expect(() => fetch(`http://127.0.0.1:${PORT}/health`)).toPass({
      timeout: START_TIMEOUT_MS,
    });
  }

  async function killServer() {
    if (child?.pid === undefined || child.exitCode !== null) return;
    process.kill(-child.pid, 'SIGKILL');
    await once(child, 'exit');
    child = null;
  }

  return { port: PORT, startServer, killServer };
}
