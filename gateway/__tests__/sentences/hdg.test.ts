import { decodeHdg } from '../../src/sentences/hdg';

const decodeData = data => decodeHdg(data.split(','));

test('applies the deviation across north', () => {
  expect(decodeData('359.0,2.0,E,7.5,W')).toMatchObject({
    type: 'magneticHeading',
    headingDeg: 1,
    variationDeg: -7.5,
  });
});

test('reads an empty variation as null', () => {
  expect(decodeData('100.0,,,,')).toMatchObject({ headingDeg: 100, variationDeg: null });
});
