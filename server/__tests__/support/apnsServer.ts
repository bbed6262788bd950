import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import { json } from 'node:stream/consumers';
import { createCertificate, PEM_ENCODINGS } from '../../../dev/certificate';

/** Starts a loopback HTTP/2 server that answers as APNs does. */
export const startApnsServer = async () => {
  const { key, cert } = createCertificate();
  const signingKeys = generateKeyPairSync('ec', { namedCurve: 'P-256', ...PEM_ENCODINGS });
  const requests = [];
  const failuresByPath = new Map();
  const getPath = token => `/3/device/${token}`;

  const server = createSecureServer({ key, cert }, async (request, response) => {
    const failure = failuresByPath.get(request.url);
    failuresByPath.delete(request.url);
    requests.push({ path: request.url, headers: request.headers, payload: await json(request) });
    response
      .writeHead(failure?.status ?? 200)
      .end(failure && JSON.stringify({ reason: failure.reason }));
  });
  await once(server.listen(0, 'localhost'), 'listening');

  return {
    config: {
      key: Buffer.from(signingKeys.privateKey),
      keyId: 'KEY1234567',
      teamId: 'TEAM123456',
      topic: 'app.headland.mobile',
      host: 'localhost',
      port: server.address().port,
      ca: Buffer.from(cert),
    },
    publicKey: signingKeys.publicKey,
    listRequests: token => requests.filter(({ path }) => path === getPath(token)),
    failNextRequest: (token, status, reason) =>
      failuresByPath.set(getPath(token), { status, reason }),
    close: () => server.close(),
  };
};
