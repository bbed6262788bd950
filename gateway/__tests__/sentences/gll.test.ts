import { decodeGll } from '../../src/sentences/gll';

const decodeData = data => decodeGll(data.split(','));

test('reads a fix', () => {
  expect(decodeData('3530.000,N,07015.000,W,000010,A,D')).toMatchObject({
    type: 'fix',
    lat: 35.5,
    lon: -70.25,
    timeOfDayMs: 10_000,
  });
});

test('reads the legacy form without time and status', () => {
  expect(decodeData('3530.000,N,07015.000,W')).toMatchObject({ lat: 35.5, timeOfDayMs: null });
});

test('reads status V as no fix', () => {
  expect(decodeData('3530.000,N,07015.000,W,000010,V')).toEqual({ type: 'noFix' });
});
