import { decodeVdr } from '../../src/sentences/vdr';

const decodeData = data => decodeVdr(data.split(','));

test('reads set and drift', () => {
  expect(decodeData('120.0,T,125.0,M,1.5,N')).toMatchObject({
    type: 'current',
    reference: 'compass',
    setDeg: 120,
    driftKn: 1.5,
  });
});

test('reads empty fields as null', () => {
  expect(decodeData(',,,,,N')).toMatchObject({ setDeg: null, driftKn: null });
});
