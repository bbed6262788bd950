import { parseUserChart } from '../../src/voyage/userChart';

const POINT = { type: 'Point', coordinates: [4, 52] };
const RING = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 0],
];

const parseDocument = document => parseUserChart(Buffer.from(JSON.stringify(document)));
const buildCollection = geometries => ({
  type: 'FeatureCollection',
  features: geometries.map(geometry => ({ type: 'Feature', properties: null, geometry })),
});

test('reads marks, lines and areas', () => {
  const line = { type: 'LineString', coordinates: RING };
  const area = { type: 'Polygon', coordinates: [RING] };
  expect(parseDocument(buildCollection([POINT, line, area]))).toEqual([
    { kind: 'mark', label: '', geometry: POINT },
    { kind: 'line', label: '', geometry: line },
    { kind: 'area', label: '', geometry: area },
  ]);
});

test.each([
  [{ label: 'Wreck' }, 'Wreck'],
  [{ label: '', NAME: 'Wreck' }, 'Wreck'],
  [{ title: 12 }, '12'],
])('takes the label from %j', (properties, expected) => {
  expect(parseDocument({ type: 'Feature', properties, geometry: POINT })[0].label).toBe(expected);
});

test('splits multi-part geometries and collections', () => {
  const geometries = [POINT, { type: 'MultiPolygon', coordinates: [[RING], [RING]] }];
  expect(
    parseDocument({ type: 'GeometryCollection', geometries }).map(object => object.kind),
  ).toEqual(['mark', 'area', 'area']);
});

test('drops an altitude', () => {
  expect(parseDocument({ type: 'Point', coordinates: [4, 52, -10] })[0].geometry).toEqual(POINT);
});

test('skips a feature whose geometry is null', () => {
  expect(parseDocument(buildCollection([null]))).toEqual([]);
});

test.each([
  [
    'swapped coordinates',
    buildCollection([POINT, { type: 'Point', coordinates: [35, 139] }]),
    'Feature 2: 0.coordinates.1',
  ],
  ['another datum', { ...POINT, crs: { properties: { name: 'EPSG:4230' } } }, 'Expected WGS 84'],
  ['other JSON', { waypoints: [] }, 'Expected a GeoJSON object'],
  ['too many objects', buildCollection(Array(5001).fill(POINT)), 'found 5001'],
])('refuses %s', (_, document, reason) => {
  expect(() => parseDocument(document)).toThrow(reason);
});

test('refuses too many values before it parses them', () => {
  expect(() => parseUserChart(Buffer.from('[0,'.repeat(500_001)))).toThrow(
    'more than 1000000 values',
  );
});

test('refuses a chart that does not fit one batch', () => {
  const line = { type: 'LineString', coordinates: Array(20_000).fill([10 / 3, 100 / 3]) };
  expect(() => parseDocument(buildCollection(Array(6).fill(line)))).toThrow('limit of 4 MB');
});

test('refuses a half-written file', () => {
  expect(() => parseUserChart(Buffer.from('{"type":"FeatureColl'))).toThrow(
    'Invalid or incomplete JSON',
  );
});
