import { zipSync } from 'fflate';
import { parseRoute } from '../../src/voyage/rtz';
import { buildRtz } from '../support/routes';

const RTZ = buildRtz();
const parsePlan = content => parseRoute(Buffer.from(content), 1852).plan;
const buildArchive = files =>
  zipSync(
    Object.fromEntries(Object.entries(files).map(([name, text]) => [name, Buffer.from(text)])),
  );

test('reads waypoints in document order, with the default leg', () => {
  const leg = { leg: 'rhumb', portLimitM: 370, starboardLimitM: 926 };
  expect(parsePlan(RTZ)).toEqual({
    name: 'Coastal passage',
    crossTrackLimitM: 926,
    waypoints: [
      { lat: 0, lon: 0, name: 'Pilot' },
      { lat: 0, lon: 1, name: 'Cape', ...leg },
      { lat: 1.5, lon: 1, name: 'Roads', ...leg },
    ],
  });
});

test("lets a waypoint's leg override each default separately", () => {
  const xml = RTZ.replace('name="Cape">', '$&<leg geometryType="Orthodrome" portsideXTD="1"/>');
  expect(parsePlan(xml).waypoints[1]).toMatchObject({
    leg: 'greatCircle',
    portLimitM: 1852,
    starboardLimitM: 926,
  });
});

test.each(['', '0'])('takes the fallback limit where the limits are %p', value => {
  expect(parsePlan(RTZ.replace(/XTD="[\d.]+"/g, `XTD="${value}"`)).crossTrackLimitM).toBe(1852);
});

test.each([
  ['a byte order mark and CRLF', `\uFEFF${RTZ.replaceAll('\n', '\r\n')}`],
  ['blank lines before the declaration', `\n\n${RTZ}`],
  ['another namespace', RTZ.replace(/xmlns="[^"]+"/, 'xmlns="urn:example"')],
  ['prefixed elements', RTZ.replace(/<(\/?)(?=\w)/g, '<$1rtz:').replace('xmlns', 'xmlns:rtz')],
  ['decimal commas', RTZ.replace('lat="1.5"', 'lat="1,5"')],
  [
    'an archive with attachments',
    buildArchive({ 'notes.txt': 'Notes', '__MACOSX/._a.rtz': 'x', 'plan/A.RTZ': RTZ }),
  ],
])('reads the same route from %s', (_, content) => {
  expect(parsePlan(content)).toEqual(parsePlan(RTZ));
});

test.each([
  ['Troms&#248; &amp; 東京', 'Tromsø & 東京'],
  ['007', '007'],
])('reads the name %s', (name, expected) => {
  expect(parsePlan(buildRtz(name)).name).toBe(expected);
});

test.each([
  [
    'a half-written file',
    RTZ.slice(0, RTZ.indexOf('<waypoint id="5"')),
    'Invalid or incomplete XML',
  ],
  ['another XML format', '<gpx version="1.1"/>', 'Not an RTZ route'],
  ['a latitude out of range', RTZ.replace('lat="1.5"', 'lat="91"'), 'Waypoint 3: lat="91"'],
  ['an empty latitude', RTZ.replace('lat="1.5"', 'lat=""'), 'Waypoint 3: it has no position'],
  [
    'an unknown geometry',
    RTZ.replace('<leg ', '<leg geometryType="Spiral" '),
    'geometryType="Spiral"',
  ],
  ['a route without legs', '<route><waypoints><waypoint/></waypoints></route>', 'found 1'],
  [
    'too many waypoints',
    `<route><waypoints>${'<waypoint/>'.repeat(2001)}</waypoints></route>`,
    'found 2001',
  ],
  ['an endless tag', `<route ${'a'.repeat(100_000)}/>`, 'tag is longer than'],
  ['endless white space in a tag', `<route${' '.repeat(3_000_000)}="1"/>`, 'Invalid'],
  ['deep nesting', '<a>'.repeat(10_000) + '</a>'.repeat(10_000), /nested/i],
  ['too many attributes', `<route${' a=">"'.repeat(300_000)}/>`, 'more than 150000 tags'],
  ['too many tags', `<route>${'<a/>'.repeat(300_000)}</route>`, 'more than 150000 tags'],
  ['too many entities', `<route>${'&amp;'.repeat(300_000)}</route>`, 'more than 150000 tags'],
  [
    'an archive that expands past the limit',
    buildArchive({ 'a.rtz': ' '.repeat(5_000_000) }),
    'larger than the limit of 4 MB',
  ],
  ['an archive without a route', buildArchive({ 'notes.txt': 'Notes' }), 'no .rtz file'],
  ['an archive with two routes', buildArchive({ 'a.rtz': RTZ, 'b.rtz': RTZ }), 'more than one'],
  [
    'a half-written archive',
    buildArchive({ 'a.rtz': RTZ }).subarray(0, 100),
    'Cannot read the archive',
  ],
])('refuses %s', (_, content, reason) => {
  expect(() => parsePlan(content)).toThrow(reason);
});
