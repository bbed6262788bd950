import { buildAisLayer } from '../../../src/map';
import { buildFix, formatMinutesAgo } from '../builders';

const buildTarget = (overrides = {}) =>
  buildFix({ mmsi: '431000001', name: 'KAIYO', ...overrides });

describe('buildAisLayer', () => {
  it.each([
    [6, [1]],
    [6.1, [0.45]],
    [15, [0.45]],
    [15.1, []],
  ])('draws a target %d minutes behind the latest fix with opacities %j', (minutes, expected) => {
    const { markers } = buildAisLayer([buildTarget({ at: formatMinutesAgo(minutes) })], buildFix());

    expect(markers.map(marker => marker.opacity)).toEqual(expected);
  });

  it('labels a target without a name with its MMSI', () => {
    expect(buildAisLayer([buildTarget({ name: null })], buildFix()).markers).toMatchObject([
      { label: '431000001' },
    ]);
  });

  it('does not point a target without a course north', () => {
    expect(buildAisLayer([buildTarget({ cogDeg: null })], buildFix()).markers).toMatchObject([
      { icon: 'aisTargetNoCourse' },
    ]);
  });
});
