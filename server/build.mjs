import { rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { build } from 'esbuild';

// Usage: node build.mjs [OUTPUT_DIRECTORY]
const outputDirectory = resolve(process.argv[2] ?? join(import.meta.dirname, 'dist'));

await rm(join(outputDirectory, 'chunks'), { recursive: true, force: true });
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts'],
  tsconfig: 'tsconfig.json',
  outdir: outputDirectory,
  outExtension: { '.js': '.mjs' },
  bundle: true,
  // Each dynamic import becomes a file, so that a command loads only what it runs.
  splitting: true,
  chunkNames: 'chunks/[name]-[hash]',
  // V8 keeps the source in memory. Names stay, so that stack traces remain readable.
  minifyWhitespace: true,
  lineLimit: 200,
  legalComments: 'external',
  format: 'esm',
  platform: 'node',
  target: 'node20',
  // Optional dependencies of pg and of graphile-worker's config loader, which are never loaded.
  external: ['pg-native', 'typescript'],
  // The bundled CommonJS packages require Node's own modules.
  banner: {
    js: "import { createRequire as createBundleRequire } from 'node:module'; const require = createBundleRequire(import.meta.url);",
  },
  logLevel: 'warning',
});
