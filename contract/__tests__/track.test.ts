import { computeIncidentWindow, splitTrack, unwrapLongitudes } from '../src';

const buildFix = (minute, fields) => ({
  at: new Date(Date.UTC(2027, 0, 8, 0, minute)).toISOString(),
  lat: 35,
  lon: 140,
  suspect: false,
  ...fields,
});
const listSegmentLengths = (...fixes) => splitTrack(fixes).map(segment => segment.length);

describe('splitTrack', () => {
  test('bridges 30 minutes and breaks at 31', () => {
    expect(listSegmentLengths(buildFix(0), buildFix(30), buildFix(61))).toEqual([2, 1]);
  });

  test('does not join a suspect fix to a trusted one', () => {
    expect(listSegmentLengths(buildFix(0), buildFix(1, { suspect: true }))).toEqual([1, 1]);
  });

  test('does not join two fixes across a jump', () => {
    expect(listSegmentLengths(buildFix(0), buildFix(1, { lat: 36 }))).toEqual([1, 1]);
  });

  test('continues across 180°', () => {
    const fixes = [buildFix(0, { lon: 179.999 }), buildFix(1, { lon: -179.999 })];

    expect(listSegmentLengths(...fixes)).toEqual([2]);
  });
});

test('unwraps longitudes the short way across 180°', () => {
  const points = [170, -170, -160].map(lon => ({ lat: 0, lon }));

  expect(unwrapLongitudes(points).map(point => point.lon)).toEqual([170, 190, 200]);
});

describe('computeIncidentWindow', () => {
  const raisedAt = '2026-03-01T12:00:00.000Z';

  test('ends now for a recent alert', () => {
    const now = '2026-03-01T13:00:00.000Z';

    expect(computeIncidentWindow({ raisedAt, clearedAt: null }, Date.parse(now))).toEqual({
      hours: 13,
      until: now,
    });
  });

  test('ends 12 hours after the clear', () => {
    const clearedAt = '2026-03-01T14:00:00.000Z';

    expect(computeIncidentWindow({ raisedAt, clearedAt }, Date.UTC(2027, 0))).toEqual({
      hours: 26,
      until: '2026-03-02T02:00:00.000Z',
    });
  });

  test('stays within 72 hours for an alert that was never cleared', () => {
    expect(computeIncidentWindow({ raisedAt, clearedAt: null }, Date.UTC(2027, 0))).toEqual({
      hours: 72,
      until: '2026-03-04T00:00:00.000Z',
    });
  });
});
