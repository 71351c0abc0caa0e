import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import type { Environment } from '../../src/config.js';

export const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const DEV_ENTRY_ARGUMENTS = ['--import', 'tsx', 'dev/index.ts'];

const logLineSchema = z.object({ msg: z.string(), port: z.int().optional() });

/** Starts Node.js in the server's directory. `environment` replaces the inherited variables. */
export function spawnNode(nodeArguments: string[], environment: Environment) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: { PATH: process.env.PATH, ...environment },
  });
  const exit = Promise.all([text(child.stderr), once(child, 'exit')]).then(([stderr]) => ({
    exitCode: child.exitCode,
    stderr,
  }));
  return { child, exit };
}

export async function startServerProcess(
  environment: Environment,
  nodeArguments = DEV_ENTRY_ARGUMENTS,
) {
  const { child, exit } = spawnNode(nodeArguments, {
    HOST: '127.0.0.1',
    PORT: '0',
    ...environment,
  });
  const lines = createInterface(child.stdout);

  function waitForLog(message: string): Promise<z.infer<typeof logLineSchema>> {
    return new Promise((resolve, reject) => {
      lines.on('line', function checkLine(line) {
        const entry = logLineSchema.parse(JSON.parse(line));
        if (entry.msg !== message) return;
        lines.off('line', checkLine);
        resolve(entry);
      });
      void exit.then(({ stderr }) => {
        reject(new Error(`The server exited before logging "${message}": ${stderr}`));
      });
    });
  }

  const { port } = await waitForLog('server listening');
  return {
    baseUrl: `http://127.0.0.1:${String(port)}`,
    exit,
    waitForLog,
    stop: async () => {
      child.kill('SIGTERM');
      await exit;
    },
  };
}
