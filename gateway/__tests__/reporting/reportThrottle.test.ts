import { formatTimestamp } from '@headland/contract';
import { ReportThrottle } from '../../src/reporting/reportThrottle';

let nowMs;
let throttle;

beforeEach(() => {
  nowMs = 0;
  throttle = new ReportThrottle(
    { position: 10_000, aisTarget: 60_000, weather: 300_000 },
    () => nowMs,
  );
});

const addRecord = (kind, second, fields = {}) =>
  throttle.addRecord({ kind, at: formatTimestamp(second * 1000), ...fields });
const takeSeconds = () => throttle.takeRecords().map(record => Date.parse(record.at) / 1000);

test('passes the first fix and then one per interval', () => {
  for (let second = 0; second < 25; second++) {
    addRecord('position', second);
  }
  expect(takeSeconds()).toEqual([0, 10, 20]);
});

test('passes a report that is slightly early', () => {
  addRecord('position', 0);
  addRecord('position', 9.9);
  expect(takeSeconds()).toEqual([0, 9.9]);
});

test('thins each AIS target separately', () => {
  addRecord('aisTarget', 0, { mmsi: '1' });
  addRecord('aisTarget', 1, { mmsi: '2' });
  addRecord('aisTarget', 2, { mmsi: '1' });
  expect(takeSeconds()).toEqual([0, 1]);
});

test('holds a known target for the next position', () => {
  addRecord('aisTarget', 0, { mmsi: '1' });
  takeSeconds();
  addRecord('aisTarget', 60, { mmsi: '1' });
  expect(takeSeconds()).toEqual([]);
  addRecord('position', 61);
  expect(takeSeconds()).toEqual([60, 61]);
});

test('sends the last fix of a receiver that has fallen silent', () => {
  addRecord('position', 0);
  addRecord('position', 3);
  nowMs = 13_000;
  throttle.releaseExpired();
  expect(takeSeconds()).toEqual([0, 3]);
});

test('keeps reporting after the time steps back', () => {
  addRecord('position', 3600);
  addRecord('position', 0);
  expect(takeSeconds()).toEqual([3600, 0]);
});

test('sends a newly known value early, with a distinct time', () => {
  addRecord('weather', 0, { windKn: 20, currentKn: null });
  addRecord('weather', 0, { windKn: 20, currentKn: 1 });
  throttle.releaseExpired();
  expect(takeSeconds()).toEqual([0, 0.001]);
});
