import { decodeVtg } from '../../src/sentences/vtg';

const decodeData = data => decodeVtg(data.split(','));

test('reads course and speed', () => {
  expect(decodeData('245.5,T,249.0,M,12.3,N,22.8,K,A')).toMatchObject({
    type: 'motion',
    sogKn: 12.3,
    cogDeg: 245.5,
  });
});

test('falls back to km/h', () => {
  expect(decodeData(',T,,M,,N,18.52,K')).toMatchObject({ sogKn: expect.closeTo(10), cogDeg: null });
});

test('reads the legacy form', () => {
  expect(decodeData('245.5,249.0,12.3,22.8')).toMatchObject({ sogKn: 12.3, cogDeg: 245.5 });
});

test('reads mode N as unknown', () => {
  expect(decodeData('0.0,T,,M,0.0,N,0.0,K,N')).toMatchObject({ sogKn: null, cogDeg: null });
});
