import path from 'node:path';

/** The page's files, by name. */
export type PageFiles = Map<string, Uint8Array>;

/** Compiles the page from its source. The build stores the result beside the gateway's bundle. */
export const bundlePage = async (): Promise<PageFiles> => {
  // eslint-disable-next-line import-x/no-extraneous-dependencies -- a built gateway never gets here.
  const { build } = await import('esbuild');
  const { outputFiles } = await build({
    absWorkingDir: path.join(__dirname, 'page'),
    entryPoints: ['index.html', 'icon.svg', 'main.tsx', 'styles/main.css'],
    tsconfig: path.join(__dirname, '../../tsconfig.json'),
    entryNames: '[name]',
    loader: { '.html': 'copy', '.svg': 'copy', '.woff': 'file', '.woff2': 'file' },
    target: ['chrome103', 'firefox100', 'safari16'],
    bundle: true,
    minify: true,
    outdir: 'public',
    write: false,
  });
  return new Map(outputFiles.map(file => [path.basename(file.path), file.contents]));
};
