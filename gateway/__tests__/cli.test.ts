import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { spawnGateway } from './support/gatewayProcess';
import { createTemporaryDirectory, runCleanups } from './support/lifecycle';
import { buildRtz } from './support/routes';
import { buildRmc, START_MS } from './support/sentences';
import { startShorePeer } from './support/shorePeer';

afterEach(runCleanups);

const runOnFile = async (command, content) => {
  const filePath = path.join(await createTemporaryDirectory(), 'sample');
  await writeFile(filePath, content);
  return spawnGateway([command, filePath]).result;
};

const spawnRun = async ({ url, unitKey }) =>
  spawnGateway(
    ['run', '--server', url, '--input', '-', '--data-dir', await createTemporaryDirectory()],
    { UNIT_KEY: unitKey },
  );

test('decode prints one JSON record a line', async () => {
  const { stdout } = await runOnFile(
    'decode',
    `${buildRmc()}\n${buildRmc({ atMs: START_MS + 1000 })}\n`,
  );
  expect(
    stdout
      .trimEnd()
      .split('\n')
      .map(line => JSON.parse(line).at),
  ).toEqual(['2026-03-14T12:00:00.000Z', '2026-03-14T12:00:01.000Z']);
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

test('run delivers its standard input and exits', async () => {
  const shore = await startShorePeer();
  const { child, result } = await spawnRun(shore);
  child.stdin.end(buildRmc());
  expect(await result).toMatchObject({ exitCode: 0, stderr: '' });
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
