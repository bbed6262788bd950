import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { sendError } from './errorReply';
import { bundlePage, type PageFiles } from './pageBundle';

/** Exists beside a built gateway. One that runs from source compiles the page when it is opened. */
const BUILT_PAGE_DIRECTORY = path.join(__dirname, 'public');

const CONTENT_TYPES = new Map([
  ['.html', 'text/html; charset=utf-8'],
  ['.js', 'text/javascript; charset=utf-8'],
  ['.css', 'text/css; charset=utf-8'],
  ['.svg', 'image/svg+xml'],
  ['.woff', 'font/woff'],
  ['.woff2', 'font/woff2'],
]);

const readBuiltPage = async (): Promise<PageFiles> => {
  const files: PageFiles = new Map();
  for (const fileName of await readdir(BUILT_PAGE_DIRECTORY)) {
    files.set(fileName, await readFile(path.join(BUILT_PAGE_DIRECTORY, fileName)));
  }
  return files;
};

export const addPageRoutes = (app: FastifyInstance): void => {
  let files: Promise<PageFiles> | undefined;

  const sendFile = async (reply: FastifyReply, fileName: string) => {
    files ??= existsSync(BUILT_PAGE_DIRECTORY) ? readBuiltPage() : bundlePage();
    const content = (await files).get(fileName);
    const contentType = CONTENT_TYPES.get(path.extname(fileName));
    return content && contentType
      ? reply.type(contentType).send(content)
      : sendError(reply, 'notFound', 'No such file.');
  };

  app.get('/', (_, reply) => sendFile(reply, 'index.html'));
  app.get<{ Params: { fileName: string } }>('/:fileName', (request, reply) =>
    sendFile(reply, request.params.fileName),
  );
};
