import type { SceneMarker } from '../scene';
import { MARKER_ART, type MarkerIcon } from './markerArt';

type MarkerAppearance = Pick<SceneMarker, 'icon' | 'ring' | 'badge' | 'isSelected'>;

/** Lists the images of a marker, from the bottom up. */
export const listMarkerIcons = ({
  icon,
  ring,
  badge,
  isSelected,
}: MarkerAppearance): MarkerIcon[] =>
  [isSelected ? ('ringSelected' as const) : undefined, ring, icon, badge].filter(
    part => part !== undefined,
  );

export const computeMarkerRadius = (marker: MarkerAppearance): number =>
  Math.max(...listMarkerIcons(marker).map(icon => MARKER_ART[icon].radius));
