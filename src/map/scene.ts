import type { Coordinates } from '@headland/contract';
import type { MarkerIcon } from './icons/markerArt';
import type { AreaKind, LineKind } from './mapTheme';

/** Every field is a primitive, so that a memoized view compares two markers by value. */
export interface SceneMarker extends Coordinates {
  id: string;
  icon: MarkerIcon;
  /** Clockwise from north. Applies to `icon` only. */
  rotationDeg?: number;
  ring?: MarkerIcon;
  badge?: MarkerIcon;
  isSelected?: boolean;
  opacity?: number;
  /** A higher priority is drawn on top and labelled first. */
  priority: number;
  /**
   * What happens in a crowded viewport: `keep` is always drawn, `cluster` is merged into a count,
   * and `omit` is left out where it would overlap another of its kind.
   */
  crowding: 'keep' | 'cluster' | 'omit';
  label?: string;
  accessibilityLabel: string;
  isPressable: boolean;
}

export type LabelSide = 'below' | 'above' | 'right' | 'left';

export interface SceneLabel extends Coordinates {
  markerId: string;
  text: string;
  side: LabelSide;
  /** The distance from the marker's centre to the label's near edge, in points. */
  offset: number;
  /** The label is drawn over markers of a lower priority. */
  priority: number;
  isPressable: boolean;
}

export interface SceneLine {
  id: string;
  kind: LineKind;
  points: readonly Coordinates[];
}

export interface SceneArea {
  id: string;
  kind: AreaKind;
  points: readonly Coordinates[];
  holes: readonly (readonly Coordinates[])[];
}

/** One kind of data as map features, whatever the viewport. */
export interface MapLayer {
  markers?: readonly SceneMarker[];
  lines?: readonly SceneLine[];
  areas?: readonly SceneArea[];
}

/** What a canvas draws: the part of the layers that the viewport needs. */
export interface MapScene extends Required<MapLayer> {
  labels: readonly SceneLabel[];
}

/** At `zoom`, the world is 256 × 2^zoom points wide. `center` is the middle of the inset area. */
export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

/** The strips of the map that controls cover, in points. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapFrame {
  width: number;
  height: number;
  insets: MapInsets;
}

export interface MapViewport extends MapFrame {
  camera: MapCamera;
}
