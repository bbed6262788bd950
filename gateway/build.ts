import { cp, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { bundlePage } from './src/bridge/pageBundle';

const OUTPUT_DIRECTORY = path.resolve(process.argv[2] ?? path.join(__dirname, 'dist'));
const ENTRY_POINTS = {
  main: 'src/main.ts',
  gatewayWorker: 'src/cli/gatewayWorker.ts',
  aisWorker: 'src/ais/aisWorker.ts',
};

/** Builds a directory that needs only Node, since a ship may have no access to a registry. */
const buildGateway = async (): Promise<void> => {
  await build({
    absWorkingDir: __dirname,
    entryPoints: ENTRY_POINTS,
    outdir: OUTPUT_DIRECTORY,
    outExtension: { '.js': '.bundle.js' },
    tsconfig: 'tsconfig.json',
    platform: 'node',
    target: 'node20',
    bundle: true,
    // V8 keeps the source in memory. Names stay, so that stack traces can be read.
    minifyWhitespace: true,
    lineLimit: 200,
    legalComments: 'external',
    external: ['esbuild'],
  });
  // ggencoder runs its self-test when the file that holds it is a thread's entry point.
  for (const name of Object.keys(ENTRY_POINTS)) {
    await writeFile(path.join(OUTPUT_DIRECTORY, `${name}.js`), `require('./${name}.bundle.js');\n`);
  }
  await writeFile(path.join(OUTPUT_DIRECTORY, 'package.json'), '{ "type": "commonjs" }\n');

  const pageDirectory = path.join(OUTPUT_DIRECTORY, 'public');
  await mkdir(pageDirectory, { recursive: true });
  for (const [fileName, content] of await bundlePage()) {
    await writeFile(path.join(pageDirectory, fileName), content);
  }

  // node-gyp-build loads LevelDB's binary for the platform from `prebuilds` beside the bundle.
  const levelDirectory = path.dirname(require.resolve('classic-level'));
  await cp(path.join(levelDirectory, 'prebuilds'), path.join(OUTPUT_DIRECTORY, 'prebuilds'), {
    recursive: true,
  });
};

void buildGateway();
