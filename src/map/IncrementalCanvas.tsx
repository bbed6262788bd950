import { memo, useEffect, useReducer, useRef } from 'react';
import { useMapCanvas, type MapCanvasProps } from './mapCanvas';

const MAX_NEW_MARKERS_PER_FRAME = 24;

/**
 * Spreads the markers that `scene` adds over several frames, highest priority first, so that a
 * camera move into a crowd does not block input. Markers that are already drawn update at once.
 */
export const IncrementalCanvas = memo(({ scene, ...canvasProps }: MapCanvasProps) => {
  const MapCanvas = useMapCanvas();
  const drawnIdsRef = useRef(new Set<string>());
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);

  const postponedIds = new Set(
    scene.markers
      .filter(marker => !drawnIdsRef.current.has(marker.id))
      .sort((first, second) => second.priority - first.priority)
      .slice(MAX_NEW_MARKERS_PER_FRAME)
      .map(marker => marker.id),
  );
  const markers = scene.markers.filter(marker => !postponedIds.has(marker.id));
  const labels = scene.labels.filter(label => !postponedIds.has(label.markerId));

  useEffect(() => {
    drawnIdsRef.current = new Set(markers.map(marker => marker.id));
    if (postponedIds.size === 0) {
      return;
    }
    const frameId = requestAnimationFrame(() => renderAgain());
    return () => cancelAnimationFrame(frameId);
  });

  return <MapCanvas scene={{ ...scene, markers, labels }} {...canvasProps} />;
});
