import assert from 'node:assert/strict';
import { ChartShapeSchema, RoutePlanSchema, UplinkRecordSchema } from '@headland/contract';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import * as v from 'valibot';
import { LegTracker } from '../../src/voyage/legTracker';
import { parseRoute } from '../../src/voyage/rtz';
import { parseUserChart } from '../../src/voyage/userChart';
import { buildAisSentences, packClassA, packLongRange, packVoyage } from './aisSentences';
import { decodeChunks, decodeLines } from './decode';
import { buildRtz, SAMPLE_CHART } from './routes';
import { buildAlf, buildGga, buildRmc, buildSentence, buildTagBlock } from './sentences';

const SAMPLE_BODIES = [
  ...[
    buildRmc(),
    buildGga({ talker: 'GN' }),
    buildAlf(),
    ...[packClassA(), packLongRange({}), packVoyage()].flatMap(payload => [
      ...buildAisSentences(payload),
      ...buildAisSentences(payload, 'VDO'),
    ]),
  ].map(sentence => sentence.slice(1, -3)),
  'GPGLL,3530.0,N,13945.0,E,120001,A,A',
  'GPVTG,90.0,T,,M,12.0,N,22.2,K,A',
  'GPZDA,120002,14,03,2026,00,00',
  'HEHDT,88.5,T',
  'HETHS,88.5,A',
  'HCHDG,88.5,1.0,E,7.0,W',
  'WIMWD,270,T,,M,20,N,10.3,M',
  'WIMWV,45,R,20,N,A',
  'VDVDR,120,T,,M,1.5,N',
  'VDCUR,A,0,1,5,30,R,1.2,,80,T,B',
  'FDALF,2,1,4,115959,B,E,V,ACM,3001,1,1,0,Fire',
  'FDALF,2,2,4,,,,,ACM,3001,1,1,0,Hold 2',
  'FDALC,01,01,07,1,,3001,1,1',
  'ERALR,115900,012,A,V,Low oil',
];

const EDGE_FIELDS = [
  '',
  ' ',
  '0',
  '-0',
  '-1',
  '1',
  '2',
  '.',
  '360',
  '359.999',
  '9000',
  '18000',
  '235960.999',
  '000000',
  '311279',
  '060180',
  '2199',
  '1e309',
  'NaN',
  '999999999999999',
  '^00',
  '__proto__',
  'A',
  'V',
  'N',
  'S',
  'W',
  'U',
];

const field = fc.oneof(
  fc.constantFrom(...EDGE_FIELDS),
  fc.double({ min: -1e6, max: 1e13 }).map(String),
  fc.string({ unit: 'binary-ascii', maxLength: 12 }),
);

const mutatedSentence = fc
  .tuple(fc.constantFrom(...SAMPLE_BODIES), fc.array(fc.tuple(fc.nat(14), field), { maxLength: 3 }))
  .map(([body, mutations]) => {
    const fields = body.split(',');
    for (const [index, value] of mutations) {
      fields[index + 1] = value;
    }
    return buildSentence(fields.join());
  });

const line = fc.oneof(
  { weight: 6, arbitrary: mutatedSentence },
  fc
    .tuple(field, field, mutatedSentence)
    .map(([source, time, sentence]) => buildTagBlock(`s:${source},c:${time}`) + sentence),
  fc
    .tuple(
      fc.stringMatching(/^[1235BCHK8][0-W`-w]{15,80}$/, { size: 'max' }),
      fc.constantFrom('VDM', 'VDO'),
    )
    .map(([payload, formatter]) => buildAisSentences(payload, formatter).join('\n')),
  fc.string({ unit: 'binary-ascii', maxLength: 80 }),
);

const recording = fc
  .array(line, { maxLength: 40, size: 'max' })
  .map(lines => [buildSentence('HEROT,0.0,A'), ...lines]);

/** Overwrites a few bytes of `sample`, and sometimes truncates it. */
const createDamagedFile = (sample: Uint8Array) =>
  fc
    .tuple(
      fc.array(fc.tuple(fc.nat(sample.length - 1), fc.nat(255)), { maxLength: 3 }),
      fc.nat(sample.length * 5),
    )
    .map(([mutations, length]) => {
      const content = Uint8Array.from(sample);
      for (const [index, value] of mutations) {
        content[index] = value;
      }
      return content.subarray(0, length);
    });

/** A refusal is a plain Error with a reason. Any other class is a crash. */
const assertValidOrRefused = (schema: v.GenericSchema, parseFile: () => unknown) => {
  let result;
  try {
    result = parseFile();
  } catch (error) {
    assert.match(String(error), /^Error: \S/);
    return;
  }
  v.assert(schema, result);
};

const serializeWithoutIds = (value: unknown) =>
  JSON.stringify(value, (key, property: unknown) => (key === 'id' ? undefined : property));

const coordinates = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

const ROUTE_FILE = Buffer.from(buildRtz());

/** The invariants that both the seeded tests and the long fuzz run check. */
export const PROPERTIES = {
  'every decoded record passes the uplink schema unchanged': fc.asyncProperty(
    recording,
    async lines => {
      for (const record of await decodeLines(lines)) {
        const sent: unknown = JSON.parse(JSON.stringify(record));
        assert.deepEqual(v.parse(UplinkRecordSchema, sent), sent);
      }
    },
  ),

  'chunk boundaries do not change the records': fc.asyncProperty(
    recording,
    fc.nat(),
    async (lines, offset) => {
      const firstFix = Buffer.from(`${buildRmc()}\n`);
      const rest = Buffer.from(lines.join('\r\n'), 'latin1');
      const splitIndex = offset % rest.length;
      assert.equal(
        serializeWithoutIds(
          await decodeChunks([firstFix, rest.subarray(0, splitIndex), rest.subarray(splitIndex)]),
        ),
        serializeWithoutIds(await decodeChunks([firstFix, rest])),
      );
    },
  ),

  'a damaged route is read or refused': fc.property(
    fc.oneof(
      createDamagedFile(ROUTE_FILE),
      createDamagedFile(zipSync({ 'a.rtz': ROUTE_FILE }, { mtime: '2026-01-01' })),
    ),
    content => assertValidOrRefused(RoutePlanSchema, () => parseRoute(content, 1852).plan),
  ),

  'a damaged user chart is read or refused': fc.property(
    createDamagedFile(Buffer.from(SAMPLE_CHART)),
    content => assertValidOrRefused(v.array(ChartShapeSchema), () => parseUserChart(content)),
  ),

  'cross-track distance is finite for any route and fix': fc.property(
    fc.array(coordinates, { minLength: 2, maxLength: 6 }),
    fc.constantFrom('rhumb' as const, 'greatCircle' as const),
    coordinates,
    (points, leg, fix) => {
      const waypoints = points.map(point => ({ ...point, name: '', leg }));
      const tracker = new LegTracker({
        plan: { name: '', crossTrackLimitM: 500, waypoints },
        turnRadiiM: points.map(() => 900),
      });
      const { distanceM, limitM } = tracker.trackFix({ ...fix, sogKn: 10, cogDeg: 45 });
      assert.ok(Number.isFinite(distanceM + limitM));
    },
  ),
};
