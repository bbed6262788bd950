import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { MapCanvasContext, SceneMap } from '../../../src/map';
import { GoogleMapCanvas } from '../../../src/map/google/GoogleMapCanvas';
import { buildFix } from '../builders';

export const mockMapHandle = { animateCamera: jest.fn(), getCamera: jest.fn() };
export const mockMarkerHandle = { hideCallout: jest.fn(), redraw: jest.fn() };
/** Called with the component's name and its props on each render. */
export const mockRecordRender = jest.fn();

// The library's components need its native module, so each is replaced with a view of its props.
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const createComponent =
    (name, getHandle = () => ({})) =>
    ({ ref, ...props }) => {
      useImperativeHandle(ref, getHandle);
      mockRecordRender(name, props);
      return <View testID={name} {...props} />;
    };
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    default: createComponent('MapView', () => mockMapHandle),
    Marker: createComponent('Marker', () => mockMarkerHandle),
    Polyline: createComponent('Polyline'),
    Polygon: createComponent('Polygon'),
  };
});

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

/** Renders enough frames to add every marker of a full viewport. */
export const advanceFrames = () => {
  for (let frameIndex = 0; frameIndex < 10; frameIndex++) {
    act(() => jest.runOnlyPendingTimers());
  }
};

export const buildFocus = (points = [buildFix()], requestId = 0) => ({
  requestId,
  points,
  maxZoom: 8,
});

export const listProps = componentName =>
  screen.queryAllByTestId(componentName).map(view => view.props);

export const fireMapEvent = (eventName, ...eventData) =>
  fireEvent(screen.getByTestId('MapView'), eventName, ...eventData);

/** Renders a `SceneMap` on the Google canvas. Returns a function that changes its props. */
export const renderGoogleMap = (props = {}) => {
  const buildElement = changedProps => (
    <MapCanvasContext value={GoogleMapCanvas}>
      <SceneMap layers={[]} focus={buildFocus()} {...props} {...changedProps} />
    </MapCanvasContext>
  );
  render(buildElement({}));
  fireMapEvent('mapReady');
  return changedProps => {
    jest.clearAllMocks();
    screen.rerender(buildElement(changedProps));
  };
};
