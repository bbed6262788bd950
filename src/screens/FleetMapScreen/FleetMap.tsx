import { useDeferredValue, useMemo } from 'react';
import {
  buildRouteLayer,
  listVesselFixes,
  SceneMap,
  type MapFocus,
  type MapLayer,
} from '../../map';
import { sizes } from '../../styles';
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

const OVERVIEW_MAX_ZOOM = 7;
const SELECTION_MAX_ZOOM = 11;

/** The only part of the screen that renders when positions change. */
export const FleetMap = ({ view, activeRoute, topInset, bottomInset }: FleetMapProps) => {
  const { target, requestId } = view;
  const route = useDeferredValue(activeRoute.route);
  const routeStatus = useDeferredValue(activeRoute.status);
  const { fleetLayer, selectedVessel } = useFleetLayer(view.selectedVesselId);
  const { markers } = fleetLayer;
  const routeLayer = useMemo((): MapLayer => (route ? buildRouteLayer(route) : {}), [route]);
  const layers = useMemo(() => [routeLayer, fleetLayer], [routeLayer, fleetLayer]);

  const buildFocus = (): MapFocus | null => {
    if (target.kind === 'fleet') {
      const fallbackCenter = markers.find(marker => marker.ring === 'ringEmergency');
      return {
        requestId,
        points: markers,
        maxZoom: OVERVIEW_MAX_ZOOM,
        fallbackCenter,
        bottomClearance: sizes.disc,
      };
    }
    if (target.kind === 'region') {
      return { requestId, points: [target.camera.center], maxZoom: target.camera.zoom };
    }
    // Waiting for the route makes one camera move out of two.
    if (!selectedVessel || routeStatus === 'loading') {
      return null;
    }
    const fixes = listVesselFixes(selectedVessel);
    // At the scale of a whole route, a suspect fix would cover the trusted one.
    const routePoints = selectedVessel.trustedPosition ? [] : (routeLayer.lines?.[0]?.points ?? []);
    const points = [...fixes, ...routePoints];
    return {
      requestId,
      points,
      maxZoom: points.length > 1 ? SELECTION_MAX_ZOOM : OVERVIEW_MAX_ZOOM,
      fallbackCenter: fixes[0],
    };
  };

  return (
    <SceneMap
      layers={layers}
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
