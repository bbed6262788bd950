import { execFileSync } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

// Runs the gateway in a checkout. It builds each version of the source once and runs that build,
// since a TypeScript loader would hold up to 60 MB for as long as the gateway runs.

const ROOT_DIRECTORY = join(import.meta.dirname, '..');
const CACHE_DIRECTORY = join(ROOT_DIRECTORY, 'node_modules/.cache/headland-gateway');
const BUILD_INPUTS = [
  'contract/src',
  'gateway/src',
  'gateway/build.ts',
  'gateway/tsconfig.json',
  'package-lock.json',
  'tsconfig.base.json',
];

const listFiles = path =>
  statSync(path).isDirectory()
    ? readdirSync(path).flatMap(name => listFiles(join(path, name)))
    : [path];

const hashBuildInputs = () => {
  const hash = createHash('sha256');
  for (const filePath of BUILD_INPUTS.flatMap(input => listFiles(join(ROOT_DIRECTORY, input)))) {
    hash.update(filePath).update(readFileSync(filePath));
  }
  return hash.digest('hex').slice(0, 16);
};

/** The build appears by a rename, so a command that starts meanwhile never sees a part of it. */
const buildGateway = outputDirectory => {
  const partialDirectory = `${outputDirectory}-${randomUUID()}`;
  try {
    execFileSync(process.execPath, ['--import', 'tsx', 'gateway/build.ts', partialDirectory], {
      cwd: ROOT_DIRECTORY,
    });
    renameSync(partialDirectory, outputDirectory);
  } catch (error) {
    rmSync(partialDirectory, { recursive: true, force: true });
    // The rename fails if another command has finished the same build.
    if (!existsSync(outputDirectory)) {
      throw error;
    }
  }
};

const buildDirectory = join(CACHE_DIRECTORY, hashBuildInputs());
if (!existsSync(buildDirectory)) {
  buildGateway(buildDirectory);
}
createRequire(import.meta.url)(join(buildDirectory, 'main.js'));
