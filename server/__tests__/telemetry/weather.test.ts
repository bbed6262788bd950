import { MINUTE_MS } from '@headland/contract';
import { buildWeather, clock, setUpTestBed } from '../support';

const bed = setUpTestBed();

const WIND = buildWeather({ windKn: 20 });
const WAVES = buildWeather({ windKn: 25, waveM: 7 });

test.each([
  ['one batch', [[WIND, WAVES]]],
  ['two batches', [[WIND], [WAVES]]],
])('records of one time in %s merge, and keep the first value of a field', async (_, batches) => {
  const { vessel, getVessel } = await bed.addFleet();
  for (const batch of batches) {
    await vessel.postRecords(batch);
  }
  expect((await getVessel()).weather).toMatchObject({ windKn: 20, waveM: 7, swellM: null });
});

test('resending merged records changes nothing', async () => {
  const { vessel, getVessel } = await bed.addFleet();
  await vessel.postRecords([WIND, WAVES]);
  const expected = await getVessel();
  clock.advance(MINUTE_MS);
  await vessel.postRecords([WAVES]);
  expect(await getVessel()).toEqual(expected);
});
