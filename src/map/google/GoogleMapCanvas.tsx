import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Camera, type MarkerPressEvent } from 'react-native-maps';
import type { MapCanvasProps } from '../mapCanvas';
import { MAX_ZOOM } from '../mapTheme';
import type { MapCamera } from '../scene';
import { BASE_MAP_STYLE } from './baseMapStyle';
import { getLabelKey, GoogleLabel } from './GoogleLabel';
import { GoogleMarker } from './GoogleMarker';
import { GoogleArea, GoogleLine } from './GoogleShapes';
import { toCoordinates, toLatLng } from './latLng';

const CAMERA_ANIMATION_MS = 400;

const toGoogleCamera = ({ center, zoom }: MapCamera): Camera => ({
  center: toLatLng(center),
  zoom,
  heading: 0,
  pitch: 0,
});

export const GoogleMapCanvas = ({
  scene,
  camera,
  insets,
  isInteractive,
  onGestureStart,
  onCameraChange,
  onMarkerPress,
  onMapPress,
}: MapCanvasProps) => {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  // iOS jumps to `initialCamera` whenever it changes.
  const [initialCamera] = useState(() => toGoogleCamera(camera));

  useEffect(() => {
    if (isReady) {
      mapRef.current?.animateCamera(toGoogleCamera(camera), { duration: CAMERA_ANIMATION_MS });
    }
  }, [camera, isReady]);

  // The event's region has no zoom, and on Android its longitude span is negative across 180°.
  const reportCamera = async () => {
    // `getCamera` rejects if the native view has been removed since the event.
    const googleCamera = await mapRef.current?.getCamera().catch(() => undefined);
    if (googleCamera?.zoom !== undefined) {
      onCameraChange({ center: toCoordinates(googleCamera.center), zoom: googleCamera.zoom });
    }
  };

  // Android ignores `tappable`, so a press on a waypoint is passed on to what lies under it.
  const handleMarkerPress = ({ nativeEvent }: MarkerPressEvent) => {
    if (scene.markers.some(({ id, isPressable }) => id === nativeEvent.id && isPressable)) {
      onMarkerPress(nativeEvent.id);
    } else {
      onMapPress(toCoordinates(nativeEvent.coordinate));
    }
  };

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={initialCamera}
      // Keeps Google's logo, which must stay visible, above the card.
      mapPadding={{ ...insets, left: 0, right: 0 }}
      paddingAdjustmentBehavior="never"
      customMapStyle={BASE_MAP_STYLE}
      userInterfaceStyle="light"
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsIndoors={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeStart={(_region, { isGesture }) => isGesture && onGestureStart()}
      onRegionChangeComplete={() => void reportCamera()}
      onMarkerPress={handleMarkerPress}
      onPress={({ nativeEvent }) => onMapPress(toCoordinates(nativeEvent.coordinate))}
    >
      {scene.areas.map(area => (
        <GoogleArea key={area.id} {...area} />
      ))}
      {scene.lines.map(line => (
        <GoogleLine key={line.id} {...line} />
      ))}
      {scene.labels.map(label => (
        <GoogleLabel key={getLabelKey(label)} {...label} />
      ))}
      {scene.markers.map(marker => (
        <GoogleMarker key={marker.id} {...marker} />
      ))}
    </MapView>
  );
};

/** On a phone Google Maps stops zooming out at level 2 or 3, depending on the screen. */
GoogleMapCanvas.minZoom = 3;
