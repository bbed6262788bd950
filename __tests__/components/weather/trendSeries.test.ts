import { HOUR_MS } from '@headland/contract';
import {
  listTimeTicks,
  listValueTicks,
  splitIntoRuns,
} from '../../../src/components/weather/trendSeries';

const buildSamples = valuesByHour =>
  Object.entries(valuesByHour).map(([hour, value]) => ({ timeMs: hour * HOUR_MS, value }));
const listRunValues = valuesByHour =>
  splitIntoRuns(buildSamples(valuesByHour)).map(run => run.map(point => point.value));

test('an unknown value leaves a gap, and zero does not', () => {
  expect(listRunValues({ 0: 5, 1: 0, 2: null, 3: 7 })).toEqual([[5, 0], [7]]);
});

test('a missing sample leaves a gap', () => {
  expect(listRunValues({ 0: 1, 1: 2, 2: 3, 4: 4 })).toEqual([[1, 2, 3], [4]]);
});

test('samples six hours apart form one line', () => {
  expect(listRunValues({ 0: 1, 6: 2, 12: 3 })).toEqual([[1, 2, 3]]);
});

test('the value axis ends on a round value above the largest sample', () => {
  expect(listValueTicks(buildSamples({ 0: 37 }))).toEqual([0, 10, 20, 30, 40]);
});

test('the time axis has a tick every six hours', () => {
  const ticks = listTimeTicks(Date.parse('2027-01-08T03:07:00Z'), 'utc');

  expect(ticks.map(timeMs => new Date(timeMs).getUTCHours())).toEqual([6, 12, 18, 0]);
});
