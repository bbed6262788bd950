import fc from 'fast-check';
import * as v from 'valibot';
import { BatchFrameSchema, LIMITS, UplinkRecordSchema } from '../src';

const at = '2027-01-08T03:00:00.000Z';
const position = { kind: 'position', at, lat: 35.5, lon: 139.8 };
const alert = { kind: 'alert', type: 'emergency', severity: 'alarm', text: 'Fire', raisedAt: at };
const parseRecord = record => v.parse(UplinkRecordSchema, record);

test('reads missing sensor values as null', () => {
  expect(parseRecord(position)).toEqual({
    ...position,
    sogKn: null,
    cogDeg: null,
    headingDeg: null,
  });
});

test('keeps a sensor value of zero', () => {
  expect(parseRecord({ ...position, sogKn: 0, headingDeg: 0 })).toMatchObject({
    sogKn: 0,
    headingDeg: 0,
  });
});

test('reads a heading out of range as unknown and keeps the fix', () => {
  expect(parseRecord({ ...position, headingDeg: 511 })).toMatchObject({
    lat: 35.5,
    headingDeg: null,
  });
});

test.each([{ lat: 90.1 }, { lat: null }, { lon: -180.1 }, { lon: '139.8' }])(
  'rejects a position with %j',
  fields => {
    expect(v.is(UplinkRecordSchema, { ...position, ...fields })).toBe(false);
  },
);

test('ignores unknown fields', () => {
  expect(parseRecord({ ...position, depthM: 12 })).not.toHaveProperty('depthM');
});

test('truncates the overlong text of an alert', () => {
  expect(parseRecord({ ...alert, text: 'x'.repeat(50_000) }).text).toHaveLength(
    LIMITS.alertTextLength,
  );
});

test('accepts an alert whatever its fields other than type hold', () => {
  const fieldNames = ['id', 'code', 'text', 'raisedAt', 'severity', 'lat', 'lon'];
  fc.assert(
    fc.property(fc.dictionary(fc.constantFrom(...fieldNames), fc.jsonValue()), fields => {
      expect(parseRecord({ kind: 'alert', type: 'emergency', ...fields }).type).toBe('emergency');
    }),
    { seed: 1 },
  );
});

test("reads an alert's type and severity in any letter case", () => {
  expect(parseRecord({ ...alert, type: 'CROSSTRACK', severity: 'Warning' })).toMatchObject({
    type: 'crossTrack',
    severity: 'warning',
  });
});

test("truncates a ship's overlong message", () => {
  const message = { kind: 'chat', id: crypto.randomUUID(), body: '🔥'.repeat(501) };

  expect(parseRecord(message).body).toBe('🔥'.repeat(500));
});

test('reads an empty ETA and a route without waypoints as none', () => {
  const voyage = { kind: 'voyage', at, destination: 'Busan', eta: '', route: { waypoints: [] } };

  expect(parseRecord(voyage)).toMatchObject({ destination: 'Busan', eta: null, route: null });
});

test('splits a multi-part chart geometry into single objects', () => {
  const geometry = {
    type: 'MultiPoint',
    coordinates: [
      [1, 2],
      [3, 4],
    ],
  };

  const { objects } = parseRecord({ kind: 'chart', at, objects: [{ kind: 'mark', geometry }] });

  expect(objects.map(object => object.geometry)).toEqual([
    { type: 'Point', coordinates: [1, 2] },
    { type: 'Point', coordinates: [3, 4] },
  ]);
});

test('rejects a batch of over 1,000 records', () => {
  const batch = { type: 'batch', seq: 1, records: Array(1001).fill(position) };

  expect(() => v.parse(BatchFrameSchema, batch)).toThrow('at most 1000 records');
});
