import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import type { CleanupStack } from '../cleanupStack';
import { REPOSITORY_DIRECTORY } from '../directories';
import { createTemporaryDirectory } from './temporaryDirectory';

/** Runs a build script with Node, and returns the temporary directory that it wrote to. */
const runBuildScript = async (cleanup: CleanupStack, nodeArgs: string[]): Promise<string> => {
  const outputDirectory = await createTemporaryDirectory(cleanup);
  await promisify(execFile)(process.execPath, [...nodeArgs, outputDirectory], {
    cwd: REPOSITORY_DIRECTORY,
  });
  return outputDirectory;
};

/** Builds the server outside the checkout, and returns the path of its entry file. */
export const buildServer = async (cleanup: CleanupStack): Promise<string> =>
  path.join(await runBuildScript(cleanup, ['server/build.mjs']), 'main.mjs');

/** Builds the gateway outside the checkout, and returns the path of its entry file. */
export const buildGateway = async (cleanup: CleanupStack): Promise<string> =>
  path.join(await runBuildScript(cleanup, ['--import', 'tsx', 'gateway/build.ts']), 'main.js');
