import { buildAisSentences, packClassA } from '../support/aisSentences';
import { decodeKind } from '../support/decode';
import { runCleanups } from '../support/lifecycle';
import { buildAlf, buildRmc, buildSentence, START_MS } from '../support/sentences';
import { startGatewayWithPeer } from '../support/testGateway';

afterEach(runCleanups);

const VOID_RMC = buildSentence('GPRMC,120001,V,1000,N,01000,E,12,0,140326,,,E');

const buildGgaWithQuality = (quality, time = '120001') =>
  buildSentence(`GPGGA,${time},1000,N,01000,E,${quality},00,,,M,,M,,`);
const decodeLatitudes = async lines => (await decodeKind('position', lines)).map(fix => fix.lat);

describe.each([6, 7, 8])('a GGA of quality %d', quality => {
  const gga = buildGgaWithQuality(quality);

  test.each([
    ['after', [VOID_RMC, gga]],
    ['before', [gga, VOID_RMC]],
  ])("is void %s its receiver's void RMC", async (_, lines) => {
    expect(await decodeLatitudes([buildRmc(), ...lines])).toEqual([35.5]);
  });

  test('is a fix when only another receiver has none', async () => {
    expect(await decodeLatitudes([buildSentence('GNRMC,,V,,,,,,,,,,N'), gga])).toEqual([10]);
  });
});

test("an RMC in dead reckoning mode is void with its receiver's GGA of quality 0", async () => {
  const rmc = buildSentence('GPRMC,120001,A,1000,N,01000,E,12,0,140326,,,E');
  expect(await decodeLatitudes([rmc, buildGgaWithQuality(0)])).toEqual([]);
});

test('a measured GGA is a fix despite a void RMC', async () => {
  expect(await decodeLatitudes([VOID_RMC, buildGgaWithQuality(1), VOID_RMC])).toEqual([10]);
});

test('a simulator is accepted once its void sentences have stopped', async () => {
  const lines = [VOID_RMC, buildGgaWithQuality(8), buildGgaWithQuality(8, '120020')];
  expect(await decodeKind('position', lines)).toMatchObject([{ at: '2026-03-14T12:00:20.000Z' }]);
});

test('an alert takes the last fix, not a void estimate', async () => {
  const lines = [buildRmc(), buildGgaWithQuality(6), VOID_RMC, buildAlf()];
  expect(await decodeKind('alert', lines)).toMatchObject([{ lat: 35.5 }]);
});

test.each([
  [60, [59.5]],
  [61, []],
  [62, []],
  [63, []],
])('own AIS with second %d gives the latitudes %j', async (second, expected) => {
  expect(await decodeLatitudes(buildAisSentences(packClassA({ second }), 'VDO'))).toEqual(expected);
});

describe('a receiver that repeats one fix', () => {
  test('is replaced by the standby receiver', async () => {
    const lines = Array.from({ length: 60 }, (_, second) => [
      buildRmc(),
      buildRmc({ talker: 'GN', atMs: START_MS + second * 1000, lat: 36 }),
      buildRmc(),
    ]).flat();
    expect((await decodeLatitudes(lines)).at(-1)).toBe(36);
  });

  test('gives a later alert neither its time nor its position', async () => {
    let nowMs = START_MS;
    const { shore, gateway } = await startGatewayWithPeer({ clock: () => nowMs });
    gateway.writeLines(Array(20).fill(buildRmc()));
    await shore.waitForRecords('position');
    nowMs += 3_600_000;
    gateway.writeLines([buildRmc(), buildAlf()]);
    expect(await shore.waitForRecords('alert')).toMatchObject([
      { raisedAt: '2026-03-14T13:00:00.000Z', lat: null },
    ]);
  });
});
