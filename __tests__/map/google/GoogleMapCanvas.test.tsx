import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  buildCorridorLayer,
  buildFleetLayer,
  buildRouteLayer,
  MARKER_ART,
  MARKER_PRIORITY,
} from '../../../src/map';
import { MARKER_IMAGES } from '../../../src/map/google/markerImages';
import {
  buildFix,
  buildMarker,
  buildMarkerGrid,
  buildVessel,
  NOW_MS,
  PACIFIC_ROUTE,
} from '../builders';
import {
  advanceFrames,
  buildFocus,
  fireMapEvent,
  listProps,
  mockMarkerHandle,
  mockRecordRender,
  renderGoogleMap,
} from './renderGoogleMap';

const COORDINATE = { latitude: 35.5, longitude: 139.8 };

const renderMarker = (overrides = {}, props = {}) => {
  const marker = buildMarker('aurora', 35.5, 139.8, { label: undefined, ...overrides });
  return renderGoogleMap({ layers: [{ markers: [marker] }], ...props });
};

const findLongestStepDeg = shapes =>
  Math.max(
    ...shapes.flatMap(({ coordinates }) =>
      coordinates
        .slice(1)
        .map(({ longitude }, index) => Math.abs(longitude - coordinates[index].longitude)),
    ),
  );

describe('the map view', () => {
  it("is Google's, north up, without the directions toolbar", () => {
    renderGoogleMap();

    expect(listProps('MapView')).toMatchObject([
      { provider: 'google', rotateEnabled: false, pitchEnabled: false, toolbarEnabled: false },
    ]);
  });

  it("lifts Google's attribution above the card", () => {
    renderGoogleMap({ topInset: 100, bottomInset: 280 });

    expect(listProps('MapView')[0].mapPadding).toEqual({
      top: 100,
      bottom: 280,
      left: 0,
      right: 0,
    });
  });

  it('takes no gestures as an inset', () => {
    renderGoogleMap({ isInteractive: false });

    expect(listProps('MapView')).toMatchObject([{ scrollEnabled: false, zoomEnabled: false }]);
  });
});

describe('a marker', () => {
  it('turns flat about its centre', () => {
    renderMarker({ rotationDeg: 85 });

    expect(listProps('Marker')).toMatchObject([
      { coordinate: COORDINATE, rotation: 85, flat: true, anchor: { x: 0.5, y: 0.5 } },
    ]);
  });

  it.each([
    ['android', 'image'],
    ['ios', 'icon'],
  ])('is a bundled PNG without children, passed on %s as `%s`', (os, propName) => {
    const platform = jest.replaceProperty(Platform, 'OS', os);
    renderMarker();
    platform.restore();

    const [props] = listProps('Marker');
    expect(props[propName].testUri).toMatch(/vesselFresh\.png$/);
    expect(props.children).toBeUndefined();
  });

  it('has a bundled PNG for every icon', () => {
    expect(Object.keys(MARKER_IMAGES)).toEqual(Object.keys(MARKER_ART).sort());
  });

  it('turns the hull but not the ring under it or the badge over it', () => {
    renderMarker({ rotationDeg: 85, ring: 'ringEmergency', badge: 'badgeSuspect' });

    expect(listProps('Marker').map(props => [props.zIndex, props.rotation])).toEqual([
      [61, undefined],
      [62, 85],
      [63, undefined],
    ]);
  });

  it('reports a press by id', () => {
    const onMarkerPress = jest.fn();
    renderMarker({}, { onMarkerPress });

    fireMapEvent('markerPress', { nativeEvent: { id: 'aurora', coordinate: COORDINATE } });

    expect(onMarkerPress).toHaveBeenCalledWith('aurora');
  });

  it('passes a press on to the map if it is not pressable', () => {
    const onMapPress = jest.fn();
    renderMarker({ isPressable: false }, { onMapPress });

    fireMapEvent('markerPress', { nativeEvent: { id: 'aurora', coordinate: COORDINATE } });

    expect(onMapPress).toHaveBeenCalledWith({ point: { lat: 35.5, lon: 139.8 }, zoom: 8 });
  });

  it('closes the info window that its accessible title opens', () => {
    renderMarker();

    fireEvent.press(screen.getByTestId('Marker'));

    expect(mockMarkerHandle.hideCallout).toHaveBeenCalledTimes(1);
  });

  it('has its label rasterized once, after layout', () => {
    renderMarker({ label: 'Aurora' });

    fireEvent(screen.getByText('Aurora'), 'layout');

    expect(listProps('Marker').map(props => props.tracksViewChanges)).toEqual([false, false]);
    expect(mockMarkerHandle.redraw).toHaveBeenCalledTimes(1);
  });
});

describe('a crowd of new markers', () => {
  const emergency = buildMarker('emergency', 0, 0, {
    priority: MARKER_PRIORITY.emergency,
    label: undefined,
  });
  const markers = [...buildMarkerGrid(99, 0.01, { label: undefined }), emergency];

  beforeEach(() => {
    renderGoogleMap({ layers: [{ markers }], focus: buildFocus(markers) });
  });

  it('starts with a part that includes the emergency', () => {
    const identifiers = listProps('Marker').map(props => props.identifier);

    expect(identifiers.length).toBeLessThan(50);
    expect(identifiers).toContain('emergency');
  });

  it('is complete a few frames later', () => {
    advanceFrames();

    expect(listProps('Marker')).toHaveLength(100);
  });
});

describe('a Pacific route', () => {
  beforeEach(() => {
    renderGoogleMap({
      layers: [buildCorridorLayer(PACIFIC_ROUTE), buildRouteLayer(PACIFIC_ROUTE)],
      focus: buildFocus(PACIFIC_ROUTE.waypoints),
    });
  });

  it('has the camera over the Pacific', () => {
    expect(listProps('MapView')[0].initialCamera.center.longitude).toBeCloseTo(-171);
  });

  it('runs from Japan to 180° and on to California', () => {
    const spans = listProps('Polyline').map(({ coordinates }) =>
      [coordinates[0], coordinates.at(-1)].map(point => Math.round(point.longitude)).join(' to '),
    );

    expect(new Set(spans)).toEqual(new Set(['141 to 180', '-180 to -123']));
  });

  it.each(['Polyline', 'Polygon'])('has no %s segment that could go the long way', name => {
    expect(listProps(name)).not.toEqual([]);
    expect(findLongestStepDeg(listProps(name))).toBeLessThan(1);
  });
});

describe('one position update among 1,000 vessels', () => {
  it("renders only that vessel's marker and label again", () => {
    const vessels = Array.from({ length: 1000 }, (_, index) => {
      const position = buildFix({ lat: 25 + Math.floor(index / 40), lon: 120 + (index % 40) });
      return buildVessel({ id: `${position.lat}N ${position.lon}E`, position });
    });
    const movedVessels = vessels.map(vessel =>
      vessel.id === '35N 140E'
        ? { ...vessel, position: buildFix({ lat: 35.01, lon: 140 }) }
        : vessel,
    );
    const routeLayer = buildRouteLayer(PACIFIC_ROUTE);
    const buildLayers = fleet => [routeLayer, buildFleetLayer(fleet, new Map(), null, NOW_MS)];
    const updateProps = renderGoogleMap({ layers: buildLayers(vessels) });
    advanceFrames();

    updateProps({ layers: buildLayers(movedVessels) });

    expect(mockRecordRender.mock.calls.map(([name, props]) => props.identifier ?? name)).toEqual([
      'MapView',
      '35N 140E',
      '35N 140E',
    ]);
  });
});
