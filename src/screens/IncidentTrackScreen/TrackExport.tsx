import type { Alert, Position } from '@headland/contract';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import { Button, Notice } from '../../components/common';
import { ReadoutColumns } from '../../components/map';
import { usePreferences } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useStores } from '../../hooks/useStores';
import { layout } from '../../styles';
import { formatDateTime } from '../../utils/time';

interface TrackExportProps {
  alert: Alert;
  track: readonly Position[];
}

/** Shows the period that `track` covers, and shares it as a file. */
export const TrackExport = ({ alert, track }: TrackExportProps) => {
  const { timeMode } = usePreferences();
  const { incidentExports } = useStores();
  const csvExport = useAction(() => incidentExports.shareTrack(alert, 'csv'));
  const gpxExport = useAction(() => incidentExports.shareTrack(alert, 'gpx'));
  const [firstFix, lastFix] = [track[0], track.at(-1)];
  if (!firstFix || !lastFix) {
    return (
      <Notice
        tone="info"
        message="No track around this alert"
        detail="The vessel has sent no positions for this time. Any that arrive later will appear here."
      />
    );
  }

  return (
    <>
      <ReadoutColumns
        readouts={{
          'First fix': formatDateTime(firstFix.at, timeMode),
          'Last fix': formatDateTime(lastFix.at, timeMode),
        }}
      />
      <Notice tone="error" message={csvExport.error ?? gpxExport.error} />
      <View style={layout.row}>
        <Button
          label="Export CSV"
          icon={Share}
          isBusy={csvExport.isPending}
          onPress={csvExport.run}
          style={layout.fill}
        />
        <Button
          label="Export GPX"
          icon={Share}
          isBusy={gpxExport.isPending}
          onPress={gpxExport.run}
          style={layout.fill}
        />
      </View>
    </>
  );
};
