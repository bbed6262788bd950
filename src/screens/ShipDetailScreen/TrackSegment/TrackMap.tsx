import {
  computeDestination,
  computeDistanceM,
  type Coordinates,
  type Position,
  type Vessel,
} from '@headland/contract';
import { useMemo } from 'react';
import { useAlertFlags } from '../../../hooks/useFleet';
import { useNow } from '../../../hooks/useNow';
import {
  buildAisLayer,
  buildChartLayer,
  buildCorridorLayer,
  buildOwnVesselLayer,
  buildRouteLayer,
  buildSelectedFixLayer,
  buildTrackLayer,
  findPressedPoint,
  listVesselFixes,
  SceneMap,
  type MapLayer,
  type MapPress,
} from '../../../map';
import { sizes, spacing } from '../../../styles';
import type { TrackData } from './useTrackData';
import type { TrackView } from './useTrackView';

interface TrackMapProps {
  vessel: Vessel;
  data: TrackData;
  view: TrackView;
}

const FIT_MAX_ZOOM = 11;
const CONTROL_ROW_HEIGHT = spacing.xs + sizes.disc;
const LOOK_AHEAD_RATIO = 0.3;

/** Appends a point on the vessel's course, so that a fit to the track shows the water ahead too. */
const appendPointAhead = (track: Position[]): Coordinates[] => {
  const firstFix = track[0];
  const lastFix = track.at(-1);
  if (!firstFix || !lastFix || lastFix.cogDeg === null || lastFix.suspect) {
    return track;
  }
  const distanceM = LOOK_AHEAD_RATIO * computeDistanceM(firstFix, lastFix);
  return [...track, computeDestination(lastFix, lastFix.cogDeg, distanceM)];
};

export const TrackMap = ({ vessel, data, view }: TrackMapProps) => {
  const { position } = vessel;
  const { track, targets, route, chartObjects } = data;
  const { visibility, selection } = view;
  const { emergency } = useAlertFlags(vessel.id);
  const nowMs = useNow();

  const trackLayer = useMemo(() => buildTrackLayer(track), [track]);
  const chartLayer = useMemo(() => buildChartLayer(chartObjects ?? []), [chartObjects]);
  const routeLayer = useMemo(
    (): MapLayer => (route ? { ...buildCorridorLayer(route), ...buildRouteLayer(route) } : {}),
    [route],
  );
  const aisLayer = useMemo(
    () => (position ? buildAisLayer(targets, position, selection.mmsi) : {}),
    [targets, position, selection.mmsi],
  );
  const vesselLayer = useMemo(
    () => buildOwnVesselLayer(vessel, { emergency, nowMs, label: vessel.name, isPressable: true }),
    [vessel, emergency, nowMs],
  );
  const layers = useMemo(
    () => [
      visibility.route ? routeLayer : {},
      visibility.chart ? chartLayer : {},
      visibility.track ? trackLayer : {},
      visibility.ais ? aisLayer : {},
      selection.fix ? buildSelectedFixLayer(selection.fix) : {},
      vesselLayer,
    ],
    [visibility, routeLayer, chartLayer, trackLayer, aisLayer, selection.fix, vesselLayer],
  );

  const fixes = listVesselFixes(vessel);
  const subjectPoints = {
    track: appendPointAhead(track),
    vessel: targets,
    route: routeLayer.lines?.[0]?.points ?? [],
  };
  const focus = {
    requestId: view.cameraRequestId,
    points: [...fixes, ...subjectPoints[position ? view.cameraSubject : 'route']],
    maxZoom: FIT_MAX_ZOOM,
    fallbackCenter: fixes[0],
    bottomClearance: selection.fix || selection.mmsi ? 0 : CONTROL_ROW_HEIGHT,
  };

  const handleMarkerPress = (markerId: string) =>
    markerId === vessel.id ? view.showSubject('vessel') : view.setSelection({ mmsi: markerId });

  const handleMapPress = (press: MapPress) => {
    const fix = visibility.track && findPressedPoint(track, press);
    view.setSelection(fix ? { fix } : {});
  };

  return (
    <SceneMap
      layers={layers}
      focus={focus}
      topInset={CONTROL_ROW_HEIGHT}
      onMarkerPress={handleMarkerPress}
      onMapPress={handleMapPress}
    />
  );
};
