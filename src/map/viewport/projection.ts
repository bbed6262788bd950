import {
  projectLatitude,
  toDegrees,
  toRadians,
  wrap180,
  type Coordinates,
} from '@headland/contract';
import type { MapFrame, MapViewport } from '../scene';

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface ScreenBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const WORLD_WIDTH_AT_ZOOM_0 = 256;

/** Computes the points that one degree of longitude, or of Mercator ordinate, spans on screen. */
export const computeScale = (zoom: number): number => (WORLD_WIDTH_AT_ZOOM_0 * 2 ** zoom) / 360;

/** Converts a latitude to the Mercator ordinate, in degrees of longitude. */
export const toOrdinate = (lat: number): number => toDegrees(projectLatitude(lat));

export const toLatitude = (ordinate: number): number =>
  toDegrees(Math.atan(Math.sinh(toRadians(ordinate))));

/** Creates a function that gives a point's offset from the map's top left corner. */
export const createProjection = ({ camera, width, height, insets }: MapViewport) => {
  const scale = computeScale(camera.zoom);
  const centerOrdinate = toOrdinate(camera.center.lat);
  const centerY = (insets.top + height - insets.bottom) / 2;
  return ({ lat, lon }: Coordinates): ScreenPoint => ({
    x: width / 2 + wrap180(lon - camera.center.lon) * scale,
    y: centerY - (toOrdinate(lat) - centerOrdinate) * scale,
  });
};

export const computeScreenDistance = (from: Coordinates, to: Coordinates, zoom: number): number =>
  Math.hypot(wrap180(to.lon - from.lon), toOrdinate(to.lat) - toOrdinate(from.lat)) *
  computeScale(zoom);

export const createBox = ({ x, y }: ScreenPoint, width: number, height = width): ScreenBox => ({
  left: x - width / 2,
  top: y - height / 2,
  right: x + width / 2,
  bottom: y + height / 2,
});

/** Gets the part of the map between the insets. */
export const getClearArea = ({ width, height, insets }: MapFrame): ScreenBox => ({
  left: 0,
  top: insets.top,
  right: width,
  bottom: height - insets.bottom,
});

export const containsBox = (outer: ScreenBox, inner: ScreenBox): boolean =>
  inner.left >= outer.left &&
  inner.right <= outer.right &&
  inner.top >= outer.top &&
  inner.bottom <= outer.bottom;

export const containsPoint = (box: ScreenBox, { x, y }: ScreenPoint): boolean =>
  x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;

export const intersectsBox = (first: ScreenBox, second: ScreenBox): boolean =>
  first.left < second.right &&
  second.left < first.right &&
  first.top < second.bottom &&
  second.top < first.bottom;
