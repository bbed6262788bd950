import type { Coordinates } from '@headland/contract';
import { createContext, use, type FunctionComponent } from 'react';
import type { MapCamera, MapInsets, MapScene } from './scene';

export interface MapCanvasProps {
  scene: MapScene;
  /** The canvas starts here and moves again whenever this is a new object. */
  camera: MapCamera;
  insets: MapInsets;
  isInteractive: boolean;
  onGestureStart: () => void;
  /** Called when the camera has come to rest. */
  onCameraChange: (camera: MapCamera) => void;
  onMarkerPress: (markerId: string) => void;
  onMapPress: (point: Coordinates) => void;
}

/** Draws a scene over a base map, filling its parent. It makes no decision about content. */
export type MapCanvasComponent = FunctionComponent<MapCanvasProps> & {
  /** The lowest zoom that the base map can show. */
  minZoom: number;
};

export const MapCanvasContext = createContext<MapCanvasComponent | null>(null);

export const useMapCanvas = (): MapCanvasComponent => {
  const MapCanvas = use(MapCanvasContext);
  if (!MapCanvas) {
    throw new Error('useMapCanvas requires a MapCanvasContext provider');
  }
  return MapCanvas;
};
