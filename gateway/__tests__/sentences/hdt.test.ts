import { decodeHdt } from '../../src/sentences/hdt';

const decodeData = data => decodeHdt(data.split(','));

test('reads heading 0 as north', () => {
  expect(decodeData('0.0,T')).toMatchObject({ type: 'trueHeading', headingDeg: 0 });
});

test('reads an empty heading as null', () => {
  expect(decodeData(',T')).toMatchObject({ headingDeg: null });
});
