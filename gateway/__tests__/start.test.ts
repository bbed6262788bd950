import { execFile } from 'node:child_process';
import { appendFile, cp, mkdir, symlink } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { REPOSITORY_DIRECTORY } from '../../dev/directories';
import { createTemporaryDirectory, runCleanups } from './support/lifecycle';

afterEach(runCleanups);

/** Copies the source without its build cache. Packages resolve from the parent directory. */
const copyCheckout = async () => {
  const parentDirectory = await createTemporaryDirectory();
  await symlink(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(parentDirectory, 'node_modules'),
    'junction',
  );
  const directory = path.join(parentDirectory, 'checkout');
  await mkdir(directory);
  for (const name of ['contract', 'gateway', 'package-lock.json', 'tsconfig.base.json']) {
    await cp(path.join(REPOSITORY_DIRECTORY, name), path.join(directory, name), {
      recursive: true,
    });
  }
  return directory;
};

const readHelp = async directory => {
  const args = [path.join(directory, 'gateway/start.mjs'), '--help'];
  return (await promisify(execFile)(process.execPath, args)).stdout;
};

test('commands that start together in a new checkout all run', async () => {
  const directory = await copyCheckout();
  expect(await Promise.all([readHelp(directory), readHelp(directory)])).toEqual([
    expect.stringMatching(/^Usage: gateway/),
    expect.stringMatching(/^Usage: gateway/),
  ]);
});

test('a command runs the source as it is now', async () => {
  const directory = await copyCheckout();
  await readHelp(directory);
  await appendFile(path.join(directory, 'gateway/src/errors.ts'), "console.log('Edited');");
  expect(await readHelp(directory)).toMatch(/^Edited/);
});
