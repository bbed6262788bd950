import { decodeCur } from '../../src/sentences/cur';

const decodeData = data => decodeCur(data.split(','));

test('reads a layer', () => {
  expect(decodeData('A,0,1,5.0,120.0,T,1.5,,,T,B')).toMatchObject({
    type: 'current',
    reference: 'compass',
    setDeg: 120,
    driftKn: 1.5,
    depthM: 5,
  });
});

test('adds its own true heading to a relative direction', () => {
  expect(decodeData('A,0,1,5.0,30.0,R,1.5,,350.0,T,B')).toMatchObject({
    reference: 'compass',
    setDeg: 20,
  });
});

test('leaves a direction relative when its heading is magnetic', () => {
  expect(decodeData('A,0,1,5.0,30.0,R,1.5,,350.0,M,B')).toMatchObject({
    reference: 'bow',
    setDeg: 30,
  });
});

test('skips data that is not valid', () => {
  expect(decodeData('V,0,1,5.0,120.0,T,1.5,,,T,B')).toBeNull();
});
