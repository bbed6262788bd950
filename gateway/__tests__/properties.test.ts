import fc from 'fast-check';
import { PROPERTIES } from './support/properties';

test.each(Object.entries(PROPERTIES))('%s', async (_, property) => {
  await fc.assert(property, { seed: 61162, numRuns: 300 });
});
