import { decodeMwd } from '../../src/sentences/mwd';

const decodeData = data => decodeMwd(data.split(','));

test('reads true wind', () => {
  expect(decodeData('270.0,T,275.0,M,20.0,N,10.3,M')).toMatchObject({
    type: 'wind',
    reference: 'compass',
    angleDeg: 270,
    speedKn: 20,
  });
});

test('falls back to m/s', () => {
  expect(decodeData(',T,,M,,N,10.0,M')).toMatchObject({
    angleDeg: null,
    speedKn: expect.closeTo(19.44),
  });
});
