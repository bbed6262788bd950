import type { Coordinates } from '@headland/contract';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { IncrementalCanvas } from './IncrementalCanvas';
import { useMapCanvas } from './mapCanvas';
import { BASE_MAP_COLORS, MAX_ZOOM } from './mapTheme';
import { ScaleBar } from './ScaleBar';
import type { MapCamera, MapLayer, MapViewport } from './scene';
import { useMapCamera, type MapFocus } from './useMapCamera';
import { useStableCallback } from './useStableCallback';
import { buildScene } from './viewport/buildScene';
import type { MapPress } from './viewport/findPressedPoint';

interface SceneMapProps {
  /** Memoize it: each new array builds the scene again. */
  layers: readonly MapLayer[];
  focus: MapFocus | null;
  /** The heights that controls cover. The camera and the base map's attribution keep clear. */
  topInset?: number;
  bottomInset?: number;
  isInteractive?: boolean;
  onMarkerPress?: (markerId: string) => void;
  onMapPress?: (press: MapPress) => void;
  /** Renders controls that depend on what is in view. */
  renderOverlay?: (viewport: MapViewport) => ReactNode;
}

/** Fills its parent with a map of `layers`, on the canvas that the entry point provides. */
export const SceneMap = ({
  layers,
  focus,
  topInset = 0,
  bottomInset = 0,
  isInteractive = true,
  onMarkerPress,
  onMapPress,
  renderOverlay,
}: SceneMapProps) => {
  const { minZoom } = useMapCanvas();
  const windowSize = useWindowDimensions();
  const [layout, setLayout] = useState<LayoutRectangle>();
  const { width, height } = layout ?? windowSize;
  const insets = useMemo(() => ({ top: topInset, bottom: bottomInset }), [topInset, bottomInset]);
  const frame = useMemo(() => ({ width, height, insets }), [width, height, insets]);

  const { camera, moveCamera, releaseFocus } = useMapCamera(focus, frame, minZoom);
  const [reportedCamera, setReportedCamera] = useState<MapCamera>();
  const currentCamera = reportedCamera ?? camera;
  const viewport = useMemo(() => ({ ...frame, camera: currentCamera }), [frame, currentCamera]);

  // The scene is built and drawn in an interruptible render, after the event that changed it.
  const deferredLayers = useDeferredValue(layers);
  const deferredViewport = useDeferredValue(viewport);
  const bottomClearance = useDeferredValue(focus?.bottomClearance);
  const scene = useMemo(
    () => buildScene(deferredLayers, deferredViewport, bottomClearance),
    [deferredLayers, deferredViewport, bottomClearance],
  );

  const handleGestureStart = useStableCallback(releaseFocus);
  const handleMapPress = useStableCallback((point: Coordinates) =>
    onMapPress?.({ point, zoom: viewport.camera.zoom }),
  );
  const handleMarkerPress = useStableCallback((markerId: string) => {
    const members = scene.membersByClusterId.get(markerId);
    if (members) {
      releaseFocus();
      moveCamera({ points: members, maxZoom: MAX_ZOOM });
    } else {
      onMarkerPress?.(markerId);
    }
  });

  return (
    <View
      style={[styles.map, !isInteractive && styles.inert]}
      onLayout={({ nativeEvent }) => {
        // A hidden screen has no size, and its map keeps the last one.
        if (nativeEvent.layout.height > 0) {
          setLayout(nativeEvent.layout);
        }
      }}
    >
      <IncrementalCanvas
        scene={scene}
        camera={camera}
        insets={insets}
        isInteractive={isInteractive}
        onGestureStart={handleGestureStart}
        onCameraChange={setReportedCamera}
        onMarkerPress={handleMarkerPress}
        onMapPress={handleMapPress}
      />
      <ScaleBar camera={viewport.camera} bottomInset={bottomInset} />
      {renderOverlay?.(viewport)}
    </View>
  );
};

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: BASE_MAP_COLORS.water },
  inert: { pointerEvents: 'none' },
});
