import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { connect, type AddressInfo } from 'node:net';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { createServer } from 'node:tls';
import { createCertificate } from '../certificate';
import type { CleanupStack } from '../cleanupStack';
import { createTemporaryDirectory } from '../programs/temporaryDirectory';

/** Terminates TLS on loopback in front of `serverUrl`. A process with `env` trusts its certificate. */
export const startTlsProxy = async (cleanup: CleanupStack, serverUrl: string) => {
  const certificate = createCertificate();
  const certificateFile = path.join(await createTemporaryDirectory(cleanup), 'proxy.pem');
  await writeFile(certificateFile, certificate.cert);

  const { hostname, port } = new URL(serverUrl);
  const server = createServer({ ...certificate, noDelay: true }, client => {
    const upstream = connect({ host: hostname, port: Number(port), noDelay: true });
    pipeline(client, upstream, client, () => {});
  });
  await once(cleanup.addResource(server).listen(0, '127.0.0.1'), 'listening');
  return {
    url: `https://127.0.0.1:${(server.address() as AddressInfo).port}`,
    env: { NODE_EXTRA_CA_CERTS: certificateFile },
  };
};
