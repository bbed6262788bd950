import { buildTrackLayer } from '../../../src/map';
import { buildFix, formatMinutesAgo } from '../builders';

const buildFixes = (minutesAgo, overrides = {}) =>
  minutesAgo.map(minutes => buildFix({ at: formatMinutesAgo(minutes), ...overrides }));

describe('buildTrackLayer', () => {
  it('breaks the line where over 30 minutes are missing', () => {
    const { lines } = buildTrackLayer(buildFixes([63, 62, 31, 1, 0]));

    expect(lines.map(line => line.points.length)).toEqual([2, 3]);
  });

  it('draws an isolated fix as a marker', () => {
    expect(buildTrackLayer(buildFixes([60, 0]))).toMatchObject({
      lines: [],
      markers: [{ icon: 'trackFix' }, { icon: 'trackFix' }],
    });
  });

  it('draws suspect fixes as a marked line of their own', () => {
    const track = [...buildFixes([3, 2]), ...buildFixes([1, 0], { lat: 40, suspect: true })];

    expect(buildTrackLayer(track)).toMatchObject({
      lines: [{ kind: 'track' }, { kind: 'suspectTrack' }],
      markers: [{ icon: 'suspectFix', lat: 40 }],
    });
  });
});
