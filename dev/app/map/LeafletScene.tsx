import { wrap180, type Coordinates } from '@headland/contract';
import type { Map as LeafletMap } from 'leaflet';
import { useEffect, useReducer } from 'react';
import { createPortal } from 'react-dom';
import type { MapCanvasProps } from '../../../src/map';
import { LeafletLabel, LeafletMarker } from './LeafletMarker';
import { LeafletArea, LeafletLine } from './LeafletShapes';

interface LeafletSceneProps extends Pick<MapCanvasProps, 'scene' | 'onMarkerPress'> {
  map: LeafletMap;
}

/** Shapes are rebuilt when the centre has moved this far, and not after each pan. */
const SHAPE_CENTER_STEP_DEG = 30;

export const LeafletScene = ({ map, scene, onMarkerPress }: LeafletSceneProps) => {
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    // These events move the origin of the pane's pixels.
    map.on('zoom viewreset', renderAgain);
    return () => void map.off('zoom viewreset', renderAgain);
  }, [map]);

  const centerLon = map.getCenter().lng;
  const shapeCenterLon = Math.round(centerLon / SHAPE_CENTER_STEP_DEG) * SHAPE_CENTER_STEP_DEG;
  const getPanePosition = ({ lat, lon }: Coordinates) => {
    const { x, y } = map.latLngToLayerPoint([lat, centerLon + wrap180(lon - centerLon)]);
    return { left: x, top: y };
  };

  return createPortal(
    <>
      {scene.areas.map(area => (
        <LeafletArea key={area.id} map={map} centerLon={shapeCenterLon} {...area} />
      ))}
      {scene.lines.map(line => (
        <LeafletLine key={line.id} map={map} centerLon={shapeCenterLon} {...line} />
      ))}
      {scene.labels.map(label => (
        <LeafletLabel key={label.markerId} {...label} {...getPanePosition(label)} />
      ))}
      {scene.markers.map(marker => (
        <LeafletMarker
          key={marker.id}
          {...marker}
          {...getPanePosition(marker)}
          onPress={onMarkerPress}
        />
      ))}
    </>,
    map.getPanes().markerPane,
  );
};
