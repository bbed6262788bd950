import { open, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buildAisSentences, packClassA, packVoyage } from './support/aisSentences';
import { spawnGateway } from './support/gatewayProcess';
import { cleanupStack, createTemporaryDirectory, runCleanups } from './support/lifecycle';
import { buildRtz } from './support/routes';
import { buildRmc, START_MS } from './support/sentences';
import { startShorePeer } from './support/shorePeer';

afterEach(runCleanups);

const saveFile = async content => {
  const filePath = path.join(await createTemporaryDirectory(), 'sample');
  await writeFile(filePath, content);
  return filePath;
};

const spawnOnFile = async (command, content) => spawnGateway([command, await saveFile(content)]);

const runOnFile = async (command, content) => (await spawnOnFile(command, content)).result;

const decodeText = async text => {
  const { stdout } = await runOnFile('decode', text);
  return stdout
    .trimEnd()
    .split('\n')
    .map(line => JSON.parse(line));
};

const spawnRun = async ({ url, unitKey }, stdin = 'pipe') =>
  spawnGateway(
    ['run', '--server', url, '--input', '-', '--data-dir', await createTemporaryDirectory()],
    { UNIT_KEY: unitKey },
    stdin,
  );

test('decode prints one JSON record a line', async () => {
  expect(await decodeText(`${buildRmc()}\n${buildRmc({ atMs: START_MS + 1000 })}\n`)).toMatchObject(
    [{ at: '2026-03-14T12:00:00.000Z' }, { at: '2026-03-14T12:00:01.000Z' }],
  );
});

describe('a recording that is long enough for worker threads', () => {
  const mmsis = Array.from({ length: 15_000 }, (_, index) => 200_000_000 + index);
  const buildRecording = (...lastLines) =>
    [
      buildRmc(),
      ...mmsis.flatMap(mmsi => buildAisSentences(packClassA({ mmsi }))),
      ...lastLines,
    ].join('\n');

  test('keeps its order', async () => {
    const targets = (await decodeText(buildRecording())).filter(({ kind }) => kind === 'aisTarget');
    expect(targets.map(target => Number(target.mmsi))).toEqual(mmsis);
  });

  test('gives the same records as a short one', async () => {
    const ownShip = { mmsi: 257000009, lat: 35.6, lon: 139.8, sogKn: 7, cogDeg: 95 };
    const lines = [
      ...buildAisSentences(packVoyage()),
      ...buildAisSentences(packClassA({ sogKn: 102.3 })),
      ...buildAisSentences(packVoyage({ mmsi: ownShip.mmsi }), 'VDO'),
      ...buildAisSentences(packClassA({ ...ownShip, second: 20 }), 'VDO'),
      ...buildAisSentences(packClassA({ ...ownShip, second: 62 }), 'VDO'),
    ];
    const expected = await decodeText([buildRmc(), ...lines].join('\n'));
    expect(expected.map(({ kind }) => kind)).toEqual([
      'aisTarget',
      'voyage',
      'position',
      'position',
    ]);
    expect((await decodeText(buildRecording(...lines))).slice(mmsis.length)).toEqual(expected);
  });

  test('ends quietly when its reader closes the pipe', async () => {
    const { child, result } = await spawnOnFile('decode', `${buildRecording()}\n`.repeat(2));
    child.stdout.on('data', chunk => chunk.includes('"200014') && child.stdout.destroy());
    expect(await result).toMatchObject({ exitCode: 0, stderr: '' });
  });
});

test('route prints one route object', async () => {
  expect(JSON.parse((await runOnFile('route', buildRtz())).stdout)).toMatchObject({
    name: 'Coastal passage',
  });
});

test('a failure prints one line with the file and the cause', async () => {
  expect(await runOnFile('route', '<route>\n<waypoints>')).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringMatching(/^error: .*sample: Invalid or incomplete XML.*\n$/),
  });
});

test('run needs UNIT_KEY', async () => {
  const { result } = await spawnRun({ ...(await startShorePeer()), unitKey: '' });
  expect(await result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('UNIT_KEY is not set'),
  });
});

test('run prints one line when it cannot start', async () => {
  const { result } = await spawnRun({ ...(await startShorePeer()), unitKey: 'two words' });
  expect(await result).toMatchObject({
    exitCode: 1,
    stderr: 'error: Invalid unit key: expected printable ASCII without spaces\n',
  });
});

test('run delivers its standard input and exits', async () => {
  const shore = await startShorePeer();
  const { child, result } = await spawnRun(shore);
  child.stdin.end(buildRmc());
  expect(await result).toMatchObject({ exitCode: 0, stderr: '' });
  expect(shore.records).toMatchObject([{ kind: 'position', lat: 35.5 }]);
});

test('run reads a file that is redirected to its standard input', async () => {
  const shore = await startShorePeer();
  const file = cleanupStack.addResource(await open(await saveFile(buildRmc())));
  await (
    await spawnRun(shore, file.fd)
  ).result;
  expect(shore.records).toMatchObject([{ kind: 'position', lat: 35.5 }]);
});

test('run stops cleanly on SIGTERM', async () => {
  const shore = await startShorePeer();
  const { child, result } = await spawnRun(shore);
  child.stdin.write(`${buildRmc()}\n`);
  await shore.waitForRecords('position');
  child.kill('SIGTERM');
  expect(await result).toMatchObject({ exitCode: 0, stderr: '' });
});
