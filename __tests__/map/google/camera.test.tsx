import { waitFor } from '@testing-library/react-native';
import { buildFix, buildMarker, buildMarkerGrid } from '../builders';
import {
  buildFocus,
  fireMapEvent,
  listProps,
  mockMapHandle,
  renderGoogleMap,
} from './renderGoogleMap';

const ROTTERDAM = { lat: 52, lon: 4 };

const listAnimatedLongitudes = () =>
  mockMapHandle.animateCamera.mock.calls.map(([camera]) => camera.center.longitude);

const startGesture = () => fireMapEvent('regionChangeStart', {}, { isGesture: true });

describe('the camera', () => {
  it('stays still while the focused vessel moves', () => {
    const updateProps = renderGoogleMap();

    updateProps({ focus: buildFocus([buildFix({ lon: 139.9 })]) });

    expect(listAnimatedLongitudes()).toEqual([]);
  });

  it('moves to the first position that arrives', () => {
    const updateProps = renderGoogleMap({ focus: buildFocus([]) });

    updateProps({ focus: buildFocus([ROTTERDAM]) });

    expect(listAnimatedLongitudes()).toEqual([4]);
  });

  it('stays where the user has moved it when more points arrive', () => {
    const updateProps = renderGoogleMap();

    startGesture();
    updateProps({ focus: buildFocus([buildFix(), ROTTERDAM]) });

    expect(listAnimatedLongitudes()).toEqual([]);
  });

  it('follows a new request after a gesture', () => {
    const updateProps = renderGoogleMap();

    startGesture();
    updateProps({ focus: buildFocus([ROTTERDAM], 1) });

    expect(listAnimatedLongitudes()).toEqual([4]);
  });

  it('never changes initialCamera', () => {
    const updateProps = renderGoogleMap();

    updateProps({ focus: buildFocus([ROTTERDAM], 1) });

    expect(listProps('MapView')[0].initialCamera.center.longitude).toBe(139.8);
  });

  it('brings in the markers of the region where it comes to rest', async () => {
    renderGoogleMap({
      layers: [{ markers: [buildMarker('aurora', 52, 4, { label: undefined })] }],
    });
    expect(listProps('Marker')).toEqual([]);

    mockMapHandle.getCamera.mockResolvedValue({ center: { latitude: 52, longitude: 4 }, zoom: 8 });
    fireMapEvent('regionChangeComplete');

    await waitFor(() => expect(listProps('Marker')).toMatchObject([{ identifier: 'aurora' }]));
  });

  it('zooms in on a pressed cluster', () => {
    const markers = buildMarkerGrid(200, 0.01);
    renderGoogleMap({ layers: [{ markers }], focus: buildFocus(markers) });
    const [cluster] = listProps('Marker');

    fireMapEvent('markerPress', { nativeEvent: { id: cluster.identifier } });

    const [camera] = mockMapHandle.animateCamera.mock.lastCall;
    expect(camera.zoom).toBeGreaterThan(11);
  });
});
