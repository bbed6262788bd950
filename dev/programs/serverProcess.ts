import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import * as v from 'valibot';
import type { CleanupStack } from '../cleanupStack';
import { spawnProgram, type ProgramProcess } from './programProcess';

const ReadyLogSchema = v.object({ url: v.string(), metricsUrl: v.nullable(v.string()) });

export type ServerProcess = ProgramProcess & v.InferOutput<typeof ReadyLogSchema>;

export interface ServerProcessOptions {
  entryFile: string;
  databaseUrl: string;
  /** Further variables, such as `PORT` or `METRICS_PORT`. */
  env?: NodeJS.ProcessEnv;
}

/** Runs the built server's `serve`, on an ephemeral loopback port by default. */
export const spawnServer = (
  cleanup: CleanupStack,
  { entryFile, databaseUrl, env }: ServerProcessOptions,
): Promise<ServerProcess> =>
  spawnProgram(cleanup, {
    entryFile,
    args: ['serve'],
    env: { DATABASE_URL: databaseUrl, PORT: '0', ...env },
    readySchema: ReadyLogSchema,
  });

/** Runs an operator's command of the built server, and returns the JSON that it prints. */
export const runServerCommand = async (
  { entryFile, databaseUrl, env }: ServerProcessOptions,
  args: string[],
  input = '',
): Promise<unknown> => {
  const execution = promisify(execFile)(process.execPath, [entryFile, ...args], {
    cwd: path.dirname(entryFile),
    env: { DATABASE_URL: databaseUrl, ...env },
  });
  execution.child.stdin?.end(input);
  return JSON.parse((await execution).stdout);
};
