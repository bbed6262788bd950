import { DAY_MS, HOUR_MS, MINUTE_MS } from '@headland/contract';
import {
  buildAlert,
  buildChat,
  buildClear,
  buildPosition,
  buildRoute,
  buildTrack,
  buildVoyage,
  buildWeather,
  clock,
  getTime,
  setUpTestBed,
} from '../support';

const bed = setUpTestBed();

const exportTrack = async (format, name, records) => {
  const { user, vessel } = await bed.addFleet({ name, imo: '9074729' });
  await vessel.postRecords(records);
  return user.request('getTrack', { params: vessel.params, query: { format } });
};

const getReport = async user =>
  user.call('getIncidentReport', { params: { alertId: (await user.listAlerts())[0].id } });

test('CSV keeps numbers as numbers, unknown values empty and a formula as text', async () => {
  const { text, headers } = await exportTrack('csv', '=SUM(1,2)', [
    buildPosition({ lat: -22, lon: -17.9, sogKn: null }),
  ]);
  expect(headers.get('content-disposition')).toBe(
    'attachment; filename="track-IMO9074729-20300601T1200Z.csv"',
  );
  expect(text.split('\n')).toEqual([
    'at,lat,lon,sogKn,cogDeg,headingDeg,suspect,vessel,imo',
    `${getTime()},-22,-17.9,,0,0,false,"'=SUM(1,2)",9074729`,
    '',
  ]);
});

test('GPX escapes the name', async () => {
  expect((await exportTrack('gpx', 'A & <B>', [])).text).toContain(
    '<name>A &#38; &#60;B&#62;</name>',
  );
});

test('GPX starts a new segment after a gap and at a suspect fix', async () => {
  const records = [
    ...buildTrack(2, MINUTE_MS, -HOUR_MS),
    ...buildTrack(3, MINUTE_MS, -MINUTE_MS),
    buildPosition({ lat: 50 }),
  ];
  const segments = (await exportTrack('gpx', 'Aurora', records)).text.split('<trkseg>').slice(1);
  expect(segments.map(segment => segment.match(/<trkpt/g).length)).toEqual([2, 3, 1]);
});

test('a report made a year later holds the incident and nothing that came after', async () => {
  const { user, vessel } = await bed.addFleet();
  await vessel.postRecords([
    buildVoyage(),
    buildPosition(),
    buildWeather(),
    buildAlert(),
    buildChat(),
    buildClear(),
  ]);
  clock.advance(365 * DAY_MS);
  await vessel.postRecords([
    buildVoyage({ route: buildRoute('Later route') }),
    buildChat({ body: 'Later message' }),
  ]);
  const report = await getReport(user);
  for (const expected of [
    'Tokyo to Busan',
    'Received ashore',
    'Fire is out',
    '20.0 kn',
    'class="plot"',
  ]) {
    expect(report).toContain(expected);
  }
  expect(report).not.toContain('Later');
});

test("a report uses the reader's speed unit", async () => {
  const { user, vessel } = await bed.addFleet();
  await vessel.postRecords([buildWeather({ windKn: 10 }), buildAlert()]);
  await user.call('updatePreferences', { body: { speedUnit: 'kmh' } });
  expect(await getReport(user)).toContain('18.5 km/h');
});

test('text in a report stays text', async () => {
  const text = '</title><script>alert(1)</script>';
  const { user, vessel } = await bed.addFleet({ name: text });
  const route = { name: text, waypoints: [{ lat: 35.5, lon: 139.8, name: text }] };
  await vessel.postRecords([
    buildVoyage({ destination: text, route }),
    buildAlert({ text }),
    buildChat({ body: text }),
  ]);
  const report = await getReport(user);
  expect(report).toContain('&#60;script&#62;');
  expect(report).not.toContain('<script');
});

test('a report without any position says so', async () => {
  const { user, vessel } = await bed.addFleet();
  await vessel.postRecords([buildAlert({ lat: null })]);
  expect(await getReport(user)).toMatch(/Position unavailable.*No positions were received/s);
});

test('the plot takes the short way across 180°', async () => {
  const { user, vessel } = await bed.addFleet();
  const fixes = [179.9, -179.9].map((lon, index) =>
    buildPosition({ lon, at: getTime((index - 1) * 30 * MINUTE_MS) }),
  );
  await vessel.postRecords([...fixes, buildAlert({ lon: -179.9 })]);
  const [, startX, endX] = /<path class="track" d="M([\d.]+) [\d.]+L([\d.]+) /.exec(
    await getReport(user),
  );
  expect(Number(startX)).toBeLessThan(Number(endX));
});
