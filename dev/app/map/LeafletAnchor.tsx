import { wrap180, type Coordinates } from '@headland/contract';
import { DivIcon, Marker, type Map as LeafletMap } from 'leaflet';
import { useLayoutEffect, useState, type PropsWithChildren } from 'react';
import { createPortal } from 'react-dom';

export interface LeafletView {
  map: LeafletMap;
  /** Leaflet draws a feature on one copy of the world: the one nearest to this longitude. */
  centerLon: number;
}

interface LeafletAnchorProps extends LeafletView, Coordinates, PropsWithChildren {
  priority: number;
}

/** Exceeds the map's height in pixels, which Leaflet adds to a marker's z-index. */
const Z_INDEXES_PER_PRIORITY = 10_000;

/** Renders its children in an element of no size that follows a point on the map. */
export const LeafletAnchor = ({
  map,
  centerLon,
  lat,
  lon,
  priority,
  children,
}: LeafletAnchorProps) => {
  const [element] = useState(() => document.createElement('div'));
  const [marker] = useState(() => {
    const icon = new DivIcon({ html: element, className: '', iconSize: [0, 0] });
    return new Marker([lat, lon], { icon, keyboard: false });
  });

  useLayoutEffect(() => {
    marker.setLatLng([lat, centerLon + wrap180(lon - centerLon)]);
    marker.setZIndexOffset(priority * Z_INDEXES_PER_PRIORITY);
  }, [marker, lat, lon, centerLon, priority]);

  useLayoutEffect(() => {
    // A click on a marker without a listener would count as a click on the map.
    marker.on('click', () => undefined).addTo(map);
    return () => void marker.off('click').remove();
  }, [marker, map]);

  return createPortal(children, element);
};
