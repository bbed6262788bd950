import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { MapPill } from '../../../components/map';
import { useIsOffline } from '../../../hooks/useConnection';
import type { TrackData } from './useTrackData';
import type { TrackView } from './useTrackView';

interface TrackStatusProps {
  hasPosition: boolean;
  data: TrackData;
  view: TrackView;
}

/** Says why the map lacks something: a failed load, a pending one, or an empty layer. */
export const TrackStatus = ({ hasPosition, data, view }: TrackStatusProps) => {
  const isOffline = useIsOffline();
  // Offline, the banner already says that cached data is shown.
  const failedLoads = data.loads.filter(load => load.error && !(isOffline && load.data));
  if (failedLoads[0]) {
    return (
      <MapPill
        message={`Could not load ${failedLoads[0].subject}. Try again`}
        action={{ icon: RotateCw, onPress: () => failedLoads.forEach(load => load.retry()) }}
      />
    );
  }

  const pendingLoad = data.loads.find(load => !load.isLoaded && !load.error);
  if (pendingLoad) {
    return <MapPill message={`Loading ${pendingLoad.subject}…`} />;
  }
  if (!hasPosition) {
    return <MapPill message="No position reported yet" />;
  }

  const emptyMessage = {
    track: data.track.length === 0 && `No track in the last ${view.hours} h`,
    ais: data.targets.length === 0 && 'No AIS targets in range',
    route: !data.route && 'No route from this vessel',
    chart: !data.chartObjects?.length && 'No user chart from this vessel',
  }[view.lastChosenLayer];
  return (
    emptyMessage && view.visibility[view.lastChosenLayer] && <MapPill message={emptyMessage} />
  );
};
