import { buildAlert, buildPosition, buildVessel } from '../../dev/fixtures';
import { computeAlertFlags, NO_ALERT_FLAGS } from '../../src/utils/alertFlags';
import { listAttentionReasons } from '../../src/utils/attention';
import { formatMinutesAgo } from '../setup/time';

const listReasons = (fields, alertFields = []) => {
  const vessel = buildVessel(fields);
  const flags = computeAlertFlags(alertFields.map(alert => buildAlert(vessel, alert)));
  return listAttentionReasons(vessel, flags.get(vessel.id) ?? NO_ALERT_FLAGS, Date.now());
};
const buildWeather = fields => ({ weather: { at: formatMinutesAgo(5), ...fields } });
const oldFix = buildPosition({ at: formatMinutesAgo(61) });

test.each([
  ['a vessel that reports normally', {}, []],
  ['no data for 61 minutes', { lastReceivedAt: oldFix.at, position: oldFix }, ['noData']],
  ['a vessel that never reported', { lastReceivedAt: null, position: null }, ['noData']],
  ['data without a fix for 61 minutes', { position: oldFix }, ['noFix']],
  ['a suspect fix', { position: buildPosition({ suspect: true }) }, ['suspectPosition']],
  ['a past ETA', { voyage: { eta: formatMinutesAgo(1), active: true } }, ['etaOverdue']],
  ['34 kn of wind', buildWeather({ windKn: 34 }), ['highWind']],
  ['4 m waves', buildWeather({ waveM: 4 }), ['highWaves']],
  ['weather just below the limits', buildWeather({ windKn: 33.9, waveM: 3.9 }), []],
  ['a gale reported two days ago', buildWeather({ windKn: 50, at: formatMinutesAgo(2880) }), []],
])('lists the reasons for %s', (_, fields, expected) => {
  expect(listReasons(fields)).toEqual(expected);
});

test.each([
  [{ type: 'emergency', status: 'acknowledged' }, ['emergency']],
  [{ type: 'emergency', status: 'cleared' }, []],
  [{ type: 'crossTrack', status: 'open' }, ['offRoute']],
  [{ type: 'bam', status: 'open' }, []],
])('lists the reasons for an alert with %j', (alert, expected) => {
  expect(listReasons({}, [alert])).toEqual(expected);
});

test('flags a vessel as open while any of its emergencies is', () => {
  const vessel = buildVessel();
  const alerts = ['open', 'acknowledged'].map(status => buildAlert(vessel, { status }));

  expect(computeAlertFlags(alerts).get(vessel.id).emergency).toBe('open');
});
