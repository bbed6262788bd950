import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { addCleanup } from './lifecycle';

const ENTRY_FILE = path.join(__dirname, '../../start.mjs');

/** Runs the gateway's command line in a process of its own. */
export const spawnGateway = (args: string[], env = {}, stdin = 'pipe') => {
  const child = spawn(process.execPath, [ENTRY_FILE, ...args], {
    env: { ...process.env, UNIT_KEY: '', BRIDGE_PASSCODE: '', ...env },
    stdio: [stdin, 'pipe', 'pipe'],
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', chunk => (output.stdout += chunk));
  child.stderr.on('data', chunk => (output.stderr += chunk));
  const result = once(child, 'close').then(() => ({ exitCode: child.exitCode, ...output }));
  addCleanup(() => {
    child.kill('SIGKILL');
    return result;
  });
  return { child, result };
};
