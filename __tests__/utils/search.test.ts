import { createVesselMatcher } from '../../src/utils/search';

const matchesQuery = (query, name) =>
  createVesselMatcher(query)({ name, imo: '4001076', mmsi: '299000101' });

test.each([
  ['', 'Kittiwake'],
  [' KITTI ', 'Kittiwake'],
  ['etoile', 'Étoile du Sud'],
  ['sud etoile', 'Étoile du Sud'],
  ['Étoile', 'Etoile du Sud'],
  ['havorn', 'Havørn'],
  ['ｶﾓﾒ', 'カモメ丸'],
  ['4001076', 'Kittiwake'],
  ['IMO 400 1076', 'Kittiwake'],
  ['mmsi 299000', 'Kittiwake'],
])('"%s" finds %s', (query, name) => {
  expect(matchesQuery(query, name)).toBe(true);
});

test.each(['fulmar', '.*', '1', 'IMO 299000101'])('"%s" does not find Kittiwake', query => {
  expect(matchesQuery(query, 'Kittiwake')).toBe(false);
});
