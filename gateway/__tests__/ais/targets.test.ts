import {
  buildAisSentences,
  packClassA,
  packClassB,
  packClassBName,
  packExtendedClassB,
  packLongRange,
  packVoyage,
} from '../support/aisSentences';
import { decodeKind } from '../support/decode';
import { buildTagBlock } from '../support/sentences';

const decodePayloads = (...payloads) =>
  decodeKind(
    'aisTarget',
    payloads.flatMap(payload => buildAisSentences(payload)),
  );

const decodeName = async lines =>
  (await decodeKind('aisTarget', [...lines, ...buildAisSentences(packClassA())])).at(-1).name;

test('reads a class A target with its name', async () => {
  expect(await decodePayloads(packVoyage(), packClassA())).toEqual([
    {
      kind: 'aisTarget',
      at: '2026-03-14T12:00:00.000Z',
      mmsi: '257000001',
      name: 'SKARV',
      lat: 59.5,
      lon: 10.25,
      sogKn: 11.5,
      cogDeg: 200,
    },
  ]);
});

test.each([257000000, 257000001, 257000002, 257000003])(
  'reads the name of %d, whose transponder states a future AIS version',
  async mmsi => {
    expect(
      await decodePayloads(packVoyage({ mmsi, version: 3 }), packClassA({ mmsi })),
    ).toMatchObject([{ mmsi: String(mmsi), name: 'SKARV' }]);
  },
);

test('reads a class B target with its name', async () => {
  expect(
    await decodePayloads(packClassBName('TERN'), packClassB({ lat: -33.5, lon: -71.75 })),
  ).toMatchObject([{ name: 'TERN', lat: -33.5, lon: -71.75 }]);
});

test('reads the name inside an extended class B report', async () => {
  expect(await decodePayloads(packExtendedClassB('PETREL'))).toMatchObject([
    { name: 'PETREL', lat: 59.5 },
  ]);
});

test('reads a long-range target in the south and west', async () => {
  expect(await decodePayloads(packLongRange({ lat: -33.5, lon: -71.75, sogKn: 14 }))).toMatchObject(
    [{ lat: -33.5, lon: -71.75, sogKn: 14, cogDeg: 200 }],
  );
});

test.each([
  ['class A', packClassA({ sogKn: 102.3, cogDeg: 360 })],
  ['long-range', packLongRange({ sogKn: 63, cogDeg: 511 })],
])('reads the not-available codes of a %s report as null', async (_, payload) => {
  expect(await decodePayloads(payload)).toMatchObject([{ sogKn: null, cogDeg: null }]);
});

test.each([
  ['no position', packClassA({ lat: 91, lon: 181 })],
  ['a latitude below -90', packClassA({ lat: -95 })],
  ['a truncated payload', packClassA().slice(0, 15)],
  ['MMSI 0', packClassA({ mmsi: 0 })],
])('skips a report with %s', async (_, payload) => {
  expect(await decodePayloads(payload)).toEqual([]);
});

test('pads an MMSI to nine digits', async () => {
  expect(await decodePayloads(packClassA({ mmsi: 2570001 }))).toMatchObject([
    { mmsi: '002570001' },
  ]);
});

test('does not list the own ship as a target', async () => {
  const lines = [...buildAisSentences(packClassA(), 'VDO'), ...buildAisSentences(packClassA())];
  expect(await decodeKind('aisTarget', lines)).toEqual([]);
});

describe('fragments', () => {
  const [first, second] = buildAisSentences(packVoyage());

  test('are joined around another message', async () => {
    const other = buildAisSentences(packVoyage({ mmsi: 257000002, name: 'TERN' }), 'VDM', 2);
    expect(await decodeName([first, ...other, second])).toBe('SKARV');
  });

  test('are joined when only the first line of their TAG group names the source', async () => {
    expect(
      await decodeName([
        buildTagBlock('g:1-2-9,s:AI0001') + first,
        buildTagBlock('g:2-2-9') + second,
      ]),
    ).toBe('SKARV');
  });

  test('are not joined to a much later message with the same id', async () => {
    const traffic = Array(30).fill(buildAisSentences(packClassB())).flat();
    expect(await decodeName([first, ...traffic, second])).toBeNull();
  });
});
