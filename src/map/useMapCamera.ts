import { useState } from 'react';
import type { MapCamera, MapFrame } from './scene';
import { fitCamera, type CameraTarget } from './viewport/fitCamera';

/**
 * What the camera shows. A new `requestId` always moves it. Until the user moves the map, it is also
 * fitted again when the frame or the number of points changes.
 */
export interface MapFocus extends CameraTarget {
  requestId: number;
}

const DEFAULT_CENTER = { lat: 25, lon: 10 };
const DEFAULT_ZOOM = 2;

/** Turns `focus` into the camera to request from the canvas. A null `focus` leaves it as it is. */
export const useMapCamera = (focus: MapFocus | null, frame: MapFrame, minZoom: number) => {
  const [camera, setCamera] = useState<MapCamera>({
    center: DEFAULT_CENTER,
    zoom: Math.max(DEFAULT_ZOOM, minZoom),
  });
  const [appliedFitKey, setAppliedFitKey] = useState<string>();
  const [releasedRequestId, setReleasedRequestId] = useState<number>();

  const moveCamera = (target: CameraTarget) =>
    setCamera(fitCamera(target, frame, minZoom) ?? camera);

  if (focus && focus.requestId !== releasedRequestId) {
    const fitKey = JSON.stringify([focus.requestId, focus.points.length, frame]);
    if (fitKey !== appliedFitKey) {
      setAppliedFitKey(fitKey);
      moveCamera(focus);
    }
  }

  return { camera, moveCamera, releaseFocus: () => setReleasedRequestId(focus?.requestId) };
};
