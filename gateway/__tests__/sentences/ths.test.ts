import { decodeThs } from '../../src/sentences/ths';

const decodeData = data => decodeThs(data.split(','));

test('reads a heading', () => {
  expect(decodeData('77.25,A')).toMatchObject({ type: 'trueHeading', headingDeg: 77.25 });
});

test('reads mode V as unknown', () => {
  expect(decodeData('77.25,V')).toMatchObject({ headingDeg: null });
});
