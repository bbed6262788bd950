import { decodeGga } from '../../src/sentences/gga';

const decodeData = data => decodeGga(data.split(','));

test('reads a fix whose other fields are empty', () => {
  expect(decodeData('000010,3530.000,N,07015.000,E,2,,,,,,,')).toMatchObject({
    type: 'fix',
    lat: 35.5,
    lon: 70.25,
    timeOfDayMs: 10_000,
  });
});

test('reads quality 0 as no fix', () => {
  expect(decodeData('000010,3530.000,N,07015.000,E,0,00')).toEqual({ type: 'noFix' });
});
