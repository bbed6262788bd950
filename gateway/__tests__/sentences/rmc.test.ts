import { decodeRmc } from '../../src/sentences/rmc';

const decodeData = data => decodeRmc(data.split(','));

test('reads a fix', () => {
  expect(decodeData('120000.50,A,3530.000,S,07015.000,W,12.3,245.5,140326,3.5,W,A')).toMatchObject({
    type: 'fix',
    lat: -35.5,
    lon: -70.25,
    timeOfDayMs: 43_200_500,
    dateMs: Date.UTC(2026, 2, 14),
    motion: { sogKn: 12.3, cogDeg: 245.5 },
    variationDeg: -3.5,
  });
});

test('reads empty speed and course as null', () => {
  expect(decodeData('120000,A,3530,N,07015,E,,,140326,,')).toMatchObject({
    motion: { sogKn: null, cogDeg: null },
  });
});

test('keeps a fix whose date is malformed', () => {
  expect(decodeData('120000,A,3530,N,07015,E,1,2,1403-1,,')).toMatchObject({
    lat: 35.5,
    dateMs: null,
  });
});

test('reads status V as no fix', () => {
  expect(decodeData('120000,V,3530,N,07015,E,1,2,140326,,')).toEqual({ type: 'noFix' });
});

test('reads mode N as no fix', () => {
  expect(decodeData('120000,A,3530,N,07015,E,1,2,140326,,,N')).toEqual({ type: 'noFix' });
});
