import { decodeMwv } from '../../src/sentences/mwv';

const decodeData = data => decodeMwv(data.split(','));

test('reads apparent wind', () => {
  expect(decodeData('45,R,20.0,N,A')).toMatchObject({
    type: 'wind',
    reference: 'apparentFromBow',
    angleDeg: 45,
    speedKn: 20,
  });
});

test('reads true wind in km/h', () => {
  expect(decodeData('45,T,37.04,K,A')).toMatchObject({
    reference: 'trueFromBow',
    speedKn: expect.closeTo(20),
  });
});

test('converts statute miles per hour', () => {
  expect(decodeData('45,T,23.0,S,A')).toMatchObject({ speedKn: expect.closeTo(19.99) });
});

test('skips data that is not valid', () => {
  expect(decodeData('45,R,20.0,N,V')).toBeNull();
});
