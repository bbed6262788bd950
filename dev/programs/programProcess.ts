import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Writable } from 'node:stream';
import { parseJson } from '@headland/contract';
import type * as v from 'valibot';
import type { CleanupStack } from '../cleanupStack';

export interface ProgramProcess {
  pid: number;
  stdin: Writable;
  /** What the process has printed so far. */
  output: { logLines: string[]; stderr: string };
  /** Resolves with the exit code, which is null if a signal ended the process. */
  exited: Promise<number | null>;
  /** Sends SIGTERM, and returns `exited`. */
  stop(this: void): Promise<number | null>;
  /** Sends SIGKILL, and returns `exited`. */
  kill(this: void): Promise<number | null>;
}

interface ProgramOptions<Ready> {
  entryFile: string;
  args: string[];
  /** The whole environment. Nothing is inherited. */
  env: NodeJS.ProcessEnv;
  /** Matches the JSON log line that the program prints when it is ready. */
  readySchema: v.GenericSchema<unknown, Ready>;
}

/** Spawns a built program, and waits until it is ready. `cleanup` kills it if it still runs. */
export const spawnProgram = async <Ready extends object>(
  cleanup: CleanupStack,
  { entryFile, args, env, readySchema }: ProgramOptions<Ready>,
): Promise<ProgramProcess & Ready> => {
  const child = spawn(process.execPath, [entryFile, ...args], {
    cwd: path.dirname(entryFile),
    env,
  });
  const exited = once(child, 'close').then(() => child.exitCode);
  const sendSignal = (signal: NodeJS.Signals) => {
    child.kill(signal);
    return exited;
  };
  const stop = () => sendSignal('SIGTERM');
  const kill = () => sendSignal('SIGKILL');
  cleanup.addCleanup(kill);

  const output: ProgramProcess['output'] = { logLines: [], stderr: '' };
  const lines = createInterface(child.stdout).on('line', line => output.logLines.push(line));
  child.stderr.setEncoding('utf8').on('data', (text: string) => (output.stderr += text));
  // A write that races with a kill fails with EPIPE.
  child.stdin.on('error', () => {});

  for await (const [line] of on(lines, 'line', { close: ['close'] })) {
    const ready = parseJson(readySchema, String(line));
    if (ready && child.pid) {
      return { ...ready, pid: child.pid, stdin: child.stdin, output, exited, stop, kill };
    }
  }
  throw new Error(`${entryFile} exited with ${await exited} before it was ready: ${output.stderr}`);
};
