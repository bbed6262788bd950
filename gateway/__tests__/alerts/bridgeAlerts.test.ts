import { decodeKind, decodeLines } from '../support/decode';
import { buildAlf, buildRmc, buildSentence, buildTagBlock } from '../support/sentences';

const EMPTY_LIST = buildSentence('FDALC,01,01,00,0');
const LIST_WITH_ALERT = buildSentence('FDALC,01,01,00,1,,3001,1,1');

const decodeKinds = async lines => (await decodeLines(lines)).map(record => record.kind);

test("raises an alert at the ship's position", async () => {
  expect(await decodeKind('alert', [buildRmc(), buildAlf()])).toEqual([
    {
      kind: 'alert',
      id: expect.any(String),
      raisedAt: '2026-03-14T12:00:00.000Z',
      type: 'bam',
      code: 'FD::3001:1',
      severity: 'alarm',
      text: 'Bilge level',
      lat: 35.5,
      lon: 139.75,
    },
  ]);
});

test('raises an alert without a position', async () => {
  expect(await decodeLines([buildAlf()])).toMatchObject([{ kind: 'alert', lat: null, lon: null }]);
});

test.each([
  ['E', 'emergency', 'alarm'],
  ['W', 'bam', 'warning'],
  ['C', 'bam', 'caution'],
])('maps priority %s to %s, %s', async (priority, type, severity) => {
  expect(await decodeLines([buildAlf({ priority })])).toMatchObject([{ type, severity }]);
});

test.each([
  ['115500', '11:55'],
  ['180000', '12:00'],
  ['000000', '12:00'],
])('dates an alert of %s, received at noon, at %s', async (time, expected) => {
  const lines = [buildRmc(), buildSentence(`ERALR,${time},1,A,V,Low oil`)];
  expect(await decodeKind('alert', lines)).toMatchObject([
    { raisedAt: `2026-03-14T${expected}:00.000Z` },
  ]);
});

test('sends an alert once while it is repeated, silenced and acknowledged', async () => {
  expect(await decodeKinds(['V', 'V', 'S', 'A', 'O'].map(state => buildAlf({ state })))).toEqual([
    'alert',
  ]);
});

test('raises an alert again after its clear', async () => {
  expect(await decodeKinds(['V', 'N', 'N', 'V'].map(state => buildAlf({ state })))).toEqual([
    'alert',
    'alertCleared',
    'alert',
  ]);
});

test('sends an alert again when its severity rises', async () => {
  const records = await decodeLines(['W', 'A', 'W'].map(priority => buildAlf({ priority })));
  expect(records.map(record => record.severity)).toEqual(['warning', 'alarm']);
});

test('replaces an alert that becomes an emergency', async () => {
  expect(await decodeLines([buildAlf(), buildAlf({ priority: 'E' })])).toMatchObject([
    { kind: 'alert', type: 'bam' },
    { kind: 'alertCleared', type: 'bam' },
    { kind: 'alert', type: 'emergency' },
  ]);
});

test('clears an emergency whose normal sentence states no priority', async () => {
  const lines = [buildAlf({ priority: 'E' }), buildAlf({ priority: '', state: 'N' })];
  expect(await decodeKind('alertCleared', lines)).toMatchObject([
    { type: 'emergency', code: 'FD::3001:1' },
  ]);
});

test.each([
  ['another talker', buildAlf({ talker: 'RA', state: 'N' })],
  ['another TAG source', buildTagBlock('s:FD0002') + buildAlf({ state: 'N' })],
  ['another instance', buildAlf({ instance: '2', state: 'N' })],
  ["another device's list", buildSentence('RAALC,01,01,00,0')],
  ['a list that names it', LIST_WITH_ALERT],
  ['a list that names it with leading zeros', buildSentence('FDALC,01,01,00,1,,03001,01,1')],
  ['the first part of a list', buildSentence('FDALC,02,01,00,0')],
  ['a list whose first part was lost', buildSentence('FDALC,02,02,00,0')],
])('does not clear an alert on %s', async (_, line) => {
  expect(await decodeKinds([buildAlf(), line])).toEqual(['alert']);
});

test('clears an alert that a complete list omits', async () => {
  const parts = ['FDALC,02,01,05,0', 'FDALC,02,02,05,0'].map(buildSentence);
  expect(await decodeKinds([buildAlf(), ...parts])).toEqual(['alert', 'alertCleared']);
});

test('raises a listed alert whose ALF was missed', async () => {
  expect(await decodeLines([LIST_WITH_ALERT, LIST_WITH_ALERT])).toMatchObject([
    { type: 'bam', severity: 'warning', text: 'Alert 3001 from FD' },
  ]);
});

test('clears a rectified alert for good while its device still lists it', async () => {
  const lines = [buildAlf(), buildAlf({ state: 'U' }), LIST_WITH_ALERT, buildAlf({ state: 'N' })];
  expect(await decodeKinds(lines)).toEqual(['alert', 'alertCleared']);
});

test('does not clear an emergency on a list that was begun before it', async () => {
  const [start, end] = ['FDALC,02,01,05,0', 'FDALC,02,02,05,0'].map(buildSentence);
  expect(await decodeKinds([start, buildAlf({ priority: 'E' }), end])).toEqual(['alert']);
});

test('does not raise a cleared alert on a list that was begun before its clear', async () => {
  const [start, end] = ['FDALC,02,01,05,1,,3001,1,1', 'FDALC,02,02,05,0'].map(buildSentence);
  const lines = [buildAlf(), start, buildAlf({ state: 'N' }), end];
  expect(await decodeKinds(lines)).toEqual(['alert', 'alertCleared']);
});

test('replaces an alert known only from a list once its ALF arrives', async () => {
  const alf = buildAlf({ priority: 'W' });
  expect(await decodeLines([LIST_WITH_ALERT, alf, alf])).toMatchObject([
    { kind: 'alert', text: 'Alert 3001 from FD' },
    { kind: 'alertCleared' },
    { kind: 'alert', text: 'Bilge level' },
  ]);
});

test('does not replace an emergency whose text arrives later', async () => {
  const lines = ['', 'Fire'].map(text => buildAlf({ priority: 'E', text }));
  expect(await decodeKinds(lines)).toEqual(['alert']);
});

describe('a rectified emergency', () => {
  const decodeAlerts = (rectifiedRevision, listedRevision) =>
    decodeKind('alert', [
      buildAlf({ priority: 'E', text: 'Fire' }),
      buildSentence(`FDALF,1,1,0,,B,E,U,,3001,1,${rectifiedRevision},0,Fire`),
      buildSentence(`FDALC,01,01,00,1,,3001,1,${listedRevision}`),
    ]);

  test.each([
    [2, 3],
    [99, 1],
  ])('of revision %d is raised again by a list with revision %d', async (rectified, listed) => {
    const emergency = { type: 'emergency', text: 'Fire' };
    expect(await decodeAlerts(rectified, listed)).toMatchObject([emergency, emergency]);
  });

  test.each([2, 1, ''])('of revision 2 stays cleared on a list with revision %p', async listed => {
    expect(await decodeAlerts(2, listed)).toHaveLength(1);
  });
});

test('raises and clears an ALR alarm', async () => {
  const lines = ['V', 'A', 'A', 'V'].map(condition =>
    buildSentence(`FDALR,,007,${condition},V,Smoke`),
  );
  expect(await decodeKinds(lines)).toEqual(['alert', 'alertCleared']);
});

test('does not clear an ALR alarm on an ALC list', async () => {
  expect(await decodeKinds([buildSentence('FDALR,,007,A,V,Smoke'), EMPTY_LIST])).toEqual(['alert']);
});

describe('an ALR without an alarm number', () => {
  const alarm = buildSentence('FDALR,,007,A,V,Smoke');
  const noAlarms = buildSentence('FDALR,,,V,V,');

  test('clears an alarm whose end was missed, so that its next start is sent', async () => {
    expect(await decodeKinds([alarm, noAlarms, alarm])).toEqual(['alert', 'alertCleared', 'alert']);
  });

  test("leaves another device's alarm", async () => {
    expect(await decodeKinds([alarm, buildSentence('SDALR,,,V,V,')])).toEqual(['alert']);
  });

  test("leaves its device's ALF alert", async () => {
    expect(await decodeKinds([buildAlf(), noAlarms])).toEqual(['alert']);
  });

  test('clears nothing while its condition is exceeded', async () => {
    expect(await decodeKinds([alarm, buildSentence('FDALR,,,A,V,')])).toEqual(['alert']);
  });
});

describe('a two-sentence ALF', () => {
  const title = buildSentence('FDALF,2,1,4,,B,E,V,,3001,1,1,0,Fire');

  test('joins title and description', async () => {
    const description = buildSentence('FDALF,2,2,4,,,,,,3001,1,1,0,Hold 2');
    expect(await decodeLines([title, description])).toMatchObject([{ text: 'Fire: Hold 2' }]);
  });

  test('is raised when its description is lost', async () => {
    expect(await decodeLines([title])).toMatchObject([{ text: 'Fire' }]);
  });
});
