import { buildFleetLayer, buildOwnVesselLayer } from '../../../src/map';
import { buildScene } from '../../../src/map/viewport/buildScene';
import { buildFix, buildVessel, buildViewport, formatMinutesAgo, NOW_MS } from '../builders';

const buildMarkers = (vessels, emergency = null, selectedVesselId = null) =>
  buildFleetLayer(vessels, new Map([['aurora', { emergency }]]), selectedVesselId, NOW_MS).markers;

const SPOOFED_VESSEL = buildVessel({
  position: buildFix({ suspect: true }),
  trustedPosition: buildFix({ at: formatMinutesAgo(25), lat: 30 }),
});

describe('buildFleetLayer', () => {
  it.each([
    [15, 'vesselFresh'],
    [15.01, 'vesselDelayed'],
    [60, 'vesselDelayed'],
    [90, 'vesselStale'],
  ])('draws data that is %d minutes old as %s', (minutes, icon) => {
    const vessel = buildVessel({ lastReceivedAt: formatMinutesAgo(minutes) });

    expect(buildMarkers([vessel])).toMatchObject([{ icon }]);
  });

  it.each([
    [
      'turns the icon to a heading of 0',
      { headingDeg: 0 },
      { icon: 'vesselFresh', rotationDeg: 0 },
    ],
    ['follows the course without a heading', { headingDeg: null }, { rotationDeg: 80 }],
    ['draws a disc without either', { headingDeg: null, cogDeg: null }, { icon: 'discFresh' }],
  ])('%s', (_name, fix, expected) => {
    expect(buildMarkers([buildVessel({ position: buildFix(fix) })])).toMatchObject([expected]);
  });

  it('has no marker for a vessel that never reported', () => {
    expect(buildMarkers([buildVessel({ position: null, lastReceivedAt: null })])).toEqual([]);
  });

  it.each([
    ['open', 'ringEmergency'],
    ['acknowledged', 'ringAcknowledged'],
  ])('rings an %s emergency with %s', (emergency, ring) => {
    expect(buildMarkers([buildVessel()], emergency)).toMatchObject([{ ring }]);
  });

  it('states every status in words', () => {
    expect(buildMarkers([SPOOFED_VESSEL], 'open')[0].accessibilityLabel).toBe(
      'Aurora, data fresh, emergency open, position suspect',
    );
  });

  it.each(['open', 'acknowledged'])('never clusters a vessel with an %s emergency', emergency => {
    const others = Array.from({ length: 999 }, (_, index) => buildVessel({ id: `other ${index}` }));
    const markers = buildMarkers([...others, buildVessel()], emergency);

    expect(buildScene([{ markers }], buildViewport(buildFix())).markers).toMatchObject([
      { id: 'aurora' },
      { accessibilityLabel: 'Group of 999 vessels, zoom in' },
    ]);
  });

  it('shows a selected suspect position as reported, beside the last trusted fix', () => {
    expect(buildMarkers([SPOOFED_VESSEL], null, 'aurora')).toMatchObject([
      { lat: 35.5, badge: 'badgeSuspect' },
      { lat: 30, icon: 'trustedFix', label: 'Trusted 25 m ago' },
    ]);
  });
});

describe('buildOwnVesselLayer', () => {
  it('labels a suspect position and the last trusted fix', () => {
    const { markers } = buildOwnVesselLayer(SPOOFED_VESSEL, { emergency: null, nowMs: NOW_MS });

    expect(markers.map(marker => marker.label)).toEqual(['Position suspect', 'Trusted 25 m ago']);
  });
});
