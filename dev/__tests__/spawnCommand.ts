import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { REPOSITORY_DIRECTORY } from '../directories';

/** Spawns a TypeScript file of the repository, as its npm script does. */
export const spawnCommand = (args, env) => {
  const child = spawn(process.execPath, ['--import', 'tsx', ...args], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, NODE_ENV: undefined, ...env },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', text => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', text => (output.stderr += text));
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));

  return {
    exit,
    /** Resolves with the standard output once it contains `text`. */
    waitForOutput: text =>
      new Promise<string>((resolve, reject) => {
        child.stdout.on('data', () => output.stdout.includes(text) && resolve(output.stdout));
        exit.then(() => reject(new Error(`${args[0]} exited before "${text}": ${output.stderr}`)));
      }),
    interrupt: () => {
      child.kill('SIGINT');
      return exit;
    },
  };
};
