import { buildAisSentences, packClassA } from '../support/aisSentences';
import { decodeKind } from '../support/decode';
import { buildGga, buildRmc, buildSentence, buildTagBlock, START_MS } from '../support/sentences';

const decodeField = async (field, lines) =>
  (await decodeKind('position', lines)).map(fix => fix[field]);
const buildFix = (second, options = {}) => buildRmc({ atMs: START_MS + second * 1000, ...options });
const buildHeading = heading => buildSentence(`HEHDT,${heading},T`);
const buildOwnAis = second => buildAisSentences(packClassA({ second }), 'VDO');
const repeatSeconds = (count, buildLines) =>
  Array.from({ length: count }, (_, second) => buildLines(second)).flat();

test('merges the sentences of one cycle into one position', async () => {
  const lines = [
    buildSentence('GPZDA,120000,14,03,2026,,'),
    buildGga(),
    buildSentence('GPGLL,3530.0,N,13945.0,E,120000,A'),
    buildSentence('GPVTG,91.5,T,,M,12.3,N,,K'),
    buildHeading(88),
  ];
  expect(await decodeKind('position', lines)).toEqual([
    {
      kind: 'position',
      at: '2026-03-14T12:00:00.000Z',
      lat: 35.5,
      lon: 139.75,
      sogKn: 12.3,
      cogDeg: 91.5,
      headingDeg: 88,
    },
  ]);
});

test('keeps fixes that are less than a second apart', async () => {
  expect(await decodeField('at', [buildFix(0), buildFix(0.1), buildFix(0.2)])).toHaveLength(3);
});

test('reports an emptied course as null, not as the previous one', async () => {
  const lines = [buildFix(0), buildSentence('GPRMC,120001,A,3530,N,13945,E,,,140326,,')];
  expect(await decodeField('cogDeg', lines)).toEqual([90, null]);
});

describe('heading', () => {
  test.each([
    ['before', [buildHeading(10), buildFix(0), buildHeading(20), buildFix(1)]],
    ['after', [buildFix(0), buildHeading(10), buildFix(1), buildHeading(20)]],
  ])('joins its fix when it is sent %s it', async (_, lines) => {
    expect(await decodeField('headingDeg', lines)).toEqual([10, 20]);
  });

  test('becomes null when the gyro falls silent', async () => {
    expect(await decodeField('headingDeg', [buildHeading(10), buildFix(0), buildFix(60)])).toEqual([
      10,
      null,
    ]);
  });

  test('comes from the gyro rather than the magnetic compass', async () => {
    const lines = [buildHeading(10), buildSentence('HCHDG,50,,,2,E'), buildFix(0)];
    expect(await decodeField('headingDeg', lines)).toEqual([10]);
  });

  test('comes from the magnetic compass while the gyro sends empty fields', async () => {
    const lines = [buildSentence('HCHDG,50,1,W,3,E'), buildHeading(''), buildFix(0)];
    expect(await decodeField('headingDeg', lines)).toEqual([52]);
  });

  test("takes the receiver's variation when the compass has none", async () => {
    const lines = [
      buildSentence('GPRMC,120000,A,3530,N,13945,E,1,2,140326,7,W'),
      buildSentence('HCHDG,50,,,,'),
    ];
    expect(await decodeField('headingDeg', lines)).toEqual([43]);
  });

  test('is null when no variation is known', async () => {
    expect(await decodeField('headingDeg', [buildSentence('HCHDG,50,,,,'), buildFix(0)])).toEqual([
      null,
    ]);
  });
});

describe('several receivers', () => {
  const buildStandbyFix = second => buildFix(second + 0.5, { talker: 'GN', lat: 35.501 });

  test('do not make the track zigzag', async () => {
    const lines = repeatSeconds(30, second => [buildFix(second), buildStandbyFix(second)]);
    expect(await decodeField('lat', lines)).toEqual(Array(30).fill(35.5));
  });

  test('are told apart by their TAG source', async () => {
    const lines = repeatSeconds(3, second => [
      buildTagBlock('s:GP0001') + buildFix(second),
      buildTagBlock('s:GP0002') + buildFix(second + 0.5, { lat: 35.501 }),
    ]);
    expect(await decodeField('lat', lines)).toEqual([35.5, 35.5, 35.5]);
  });

  test('fail over without a gap, and do not switch back', async () => {
    const lines = [
      buildFix(0),
      ...repeatSeconds(20, buildStandbyFix),
      buildFix(20),
      buildStandbyFix(20),
    ];
    expect(await decodeField('lat', lines)).toEqual([35.5, ...Array(21).fill(35.501)]);
  });

  test('are not assumed when one receiver changes its talker id', async () => {
    const lines = ['GN', 'GN', 'GP', 'GL', 'GN', 'GP'].map((talker, second) =>
      buildFix(second, { talker }),
    );
    expect(await decodeField('at', lines)).toHaveLength(6);
  });
});

describe('own-ship AIS', () => {
  test('is ignored while a receiver reports', async () => {
    const lines = repeatSeconds(20, second => [...buildOwnAis(second), buildFix(second)]);
    expect(await decodeField('lat', lines)).toEqual(Array(20).fill(35.5));
  });

  test('takes over when the receiver falls silent', async () => {
    const lines = [buildFix(0), ...[10, 20, 30].flatMap(buildOwnAis)];
    expect((await decodeKind('position', lines)).at(-1)).toMatchObject({
      at: '2026-03-14T12:00:30.000Z',
      lat: 59.5,
      sogKn: 11.5,
      headingDeg: 198,
    });
  });

  test('gives way as soon as a receiver reports', async () => {
    expect(await decodeField('lat', [...buildOwnAis(0), buildFix(1)])).toEqual([59.5, 35.5]);
  });
});
