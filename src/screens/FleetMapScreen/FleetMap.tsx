import { useMemo } from 'react';
import {
  buildRouteLayer,
  listVesselFixes,
  SceneMap,
  type MapFocus,
  type MapLayer,
} from '../../map';
import { FleetCameraControls } from './FleetCameraControls';
import type { ActiveRoute } from './useActiveRoute';
import { useFleetLayer } from './useFleetLayer';
import type { FleetView } from './useFleetView';

interface FleetMapProps {
  view: FleetView;
  activeRoute: ActiveRoute;
  topInset: number;
  bottomInset: number;
}

const FLEET_MAX_ZOOM = 7;
const VESSEL_MAX_ZOOM = 6;
const ROUTE_MAX_ZOOM = 11;

/** The only part of the screen that renders when positions change. */
export const FleetMap = ({ view, activeRoute, topInset, bottomInset }: FleetMapProps) => {
  const { target, requestId } = view;
  const { route, status: routeStatus } = activeRoute;
  const { fleetLayer, selectedVessel } = useFleetLayer(view.selectedVesselId);
  const { markers } = fleetLayer;
  const routeLayer = useMemo((): MapLayer => (route ? buildRouteLayer(route) : {}), [route]);

  const buildFocus = (): MapFocus | null => {
    if (target.kind === 'fleet') {
      const fallbackCenter = markers.find(marker => marker.ring === 'ringEmergency');
      return { requestId, points: markers, maxZoom: FLEET_MAX_ZOOM, fallbackCenter };
    }
    if (target.kind === 'region') {
      return { requestId, points: [target.camera.center], maxZoom: target.camera.zoom };
    }
    // Waiting for the route makes one camera move out of two.
    if (!selectedVessel || routeStatus === 'loading') {
      return null;
    }
    const fixes = listVesselFixes(selectedVessel);
    return {
      requestId,
      points: [...fixes, ...(routeLayer.lines?.[0]?.points ?? [])],
      maxZoom: route ? ROUTE_MAX_ZOOM : VESSEL_MAX_ZOOM,
      fallbackCenter: fixes[0],
    };
  };

  return (
    <SceneMap
      layers={[routeLayer, fleetLayer]}
      focus={buildFocus()}
      topInset={topInset}
      bottomInset={bottomInset}
      onMarkerPress={view.selectVessel}
      onMapPress={view.deselectVessel}
      renderOverlay={viewport =>
        !selectedVessel &&
        markers.length > 0 && (
          <FleetCameraControls positions={markers} viewport={viewport} view={view} />
        )
      }
    />
  );
};
