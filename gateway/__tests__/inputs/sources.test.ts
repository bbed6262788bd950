import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import path from 'node:path';
import { buildAisSentences, packClassA } from '../support/aisSentences';
import { addCleanup, createTemporaryDirectory, runCleanups, waitUntil } from '../support/lifecycle';
import { buildAlf, buildRmc, buildSentence, buildTagBlock, START_MS } from '../support/sentences';
import { startGatewayWithPeer } from '../support/testGateway';

afterEach(runCleanups);

const startTcpDevice = async () => {
  const sockets = [];
  const server = createServer(socket =>
    sockets.push(socket.on('error', () => socket.destroy()).resume()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  addCleanup(() => server.close());
  return {
    source: `tcp://127.0.0.1:${server.address().port}`,
    waitForSocket: index => waitUntil(() => sockets[index]),
  };
};

const bindUdpSocket = async () => {
  const socket = createSocket('udp4');
  await once(socket.bind(0, '127.0.0.1'), 'listening');
  return socket;
};

/** Sends `datagrams` over the loopback interface until the gateway has reported a position. */
const receiveOverUdp = async (host, query, datagrams) => {
  const sender = await bindUdpSocket();
  addCleanup(() => sender.close());
  sender.setMulticastInterface('127.0.0.1');
  sender.setMulticastTTL(0);
  const probe = await bindUdpSocket();
  const { port } = probe.address();
  await once(probe.close(), 'close');
  const { shore } = await startGatewayWithPeer({ inputs: [`udp://${host}:${port}${query}`] });
  await waitUntil(() => {
    datagrams.forEach(datagram => sender.send(datagram, port, host));
    return shore.listRecords('position').length > 0;
  });
  return shore.records;
};

test('reconnects to a TCP device', async () => {
  const device = await startTcpDevice();
  const { shore } = await startGatewayWithPeer({ inputs: [device.source] });
  (await device.waitForSocket(0)).end('$GPRMC,1200');
  (await device.waitForSocket(1)).write(`${buildRmc()}\r\n`);
  expect(await shore.waitForRecords('position')).toMatchObject([{ lat: 35.5 }]);
});

test('reads a TCP sentence that has no line ending', async () => {
  const device = await startTcpDevice();
  const { shore } = await startGatewayWithPeer({ inputs: [device.source] });
  (await device.waitForSocket(0)).write(buildAlf({ priority: 'E' }));
  expect(await shore.waitForRecords('alert')).toMatchObject([{ type: 'emergency' }]);
});

test('never writes to a TCP device', async () => {
  const device = await startTcpDevice();
  const { shore, gateway } = await startGatewayWithPeer({ inputs: [device.source] });
  const socket = await device.waitForSocket(0);
  socket.write(`${buildAlf()}\r\n`);
  await shore.waitForRecords('alert');
  await Promise.all([gateway.close(), once(socket, 'close')]);
  expect(socket.bytesRead).toBe(0);
});

test('combines the heading of one input with the position of another', async () => {
  const gyro = await startTcpDevice();
  const { shore, gateway } = await startGatewayWithPeer({
    inputs: ['-', gyro.source],
    clock: () => START_MS,
  });
  (await gyro.waitForSocket(0)).write(`${buildSentence('HEHDT,77,T')}\r\n`);
  await gateway.waitForState(state => state.navigation.headingDeg === 77);
  gateway.writeLines([buildRmc()]);
  expect(await shore.waitForRecords('position')).toMatchObject([{ lat: 35.5, headingDeg: 77 }]);
});

test('keeps apart the alerts of equal talkers on two inputs', async () => {
  const device = await startTcpDevice();
  const { shore, gateway } = await startGatewayWithPeer({ inputs: ['-', device.source] });
  gateway.writeLines([buildAlf()]);
  (await device.waitForSocket(0)).write(`${buildAlf()}\r\n`);
  const [first, second] = await shore.waitForRecords('alert', 2);
  expect(first.code).not.toBe(second.code);
});

test('reads a UDP datagram that has no line ending', async () => {
  expect(await receiveOverUdp('127.0.0.1', '', [buildRmc()])).toMatchObject([{ lat: 35.5 }]);
});

test('skips IEC 61162-450 binary transfers', async () => {
  const records = await receiveOverUdp('127.0.0.1', '', [`RaUdP\0${buildAlf()}`, buildRmc()]);
  expect(records).toMatchObject([{ kind: 'position' }]);
});

test('reads IEC 61162-450 datagrams from a multicast group', async () => {
  const tag = buildTagBlock('s:GP0001');
  const datagram = `UdPbC\0${tag}${buildRmc()}\r\n${tag}${buildSentence('GPHDT,77,T')}\r\n`;
  expect(await receiveOverUdp('239.192.0.4', '?interface=127.0.0.1', [datagram])).toMatchObject([
    { lat: 35.5, headingDeg: 77 },
  ]);
});

test('replays a recording with its clock moved to now', async () => {
  const filePath = path.join(await createTemporaryDirectory(), 'voyage.log');
  await writeFile(filePath, buildRmc({ atMs: Date.UTC(2014, 0, 1) }));
  const { shore, gateway } = await startGatewayWithPeer({
    inputs: [`replay:${filePath}`],
    clock: () => START_MS,
  });
  await gateway.finished;
  expect(shore.records).toMatchObject([{ kind: 'position', at: '2026-03-14T12:00:00.000Z' }]);
});

test('delivers the last records of a finite input before it finishes', async () => {
  const { shore, gateway } = await startGatewayWithPeer();
  gateway.writeLines([
    buildRmc(),
    ...buildAisSentences(packClassA()),
    buildRmc({ atMs: START_MS + 1000, lat: 36 }),
  ]);
  gateway.stdin.end(buildAlf());
  await gateway.finished;
  expect(shore.records).toEqual(
    expect.arrayContaining(
      [{ kind: 'position', lat: 36 }, { kind: 'aisTarget' }, { kind: 'alert' }].map(
        expect.objectContaining,
      ),
    ),
  );
});

test('raises a live alert whose description never arrives', async () => {
  const { shore, gateway } = await startGatewayWithPeer();
  gateway.writeLines([buildSentence('FDALF,2,1,4,,B,E,V,,3001,1,1,0,Fire')]);
  expect(await shore.waitForRecords('alert')).toMatchObject([{ type: 'emergency', text: 'Fire' }]);
});
