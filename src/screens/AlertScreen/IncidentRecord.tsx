import type { Alert, AlertEvent } from '@headland/contract';
import { useNavigation } from '@react-navigation/native';
import Printer from 'lucide-react-native/icons/printer';
import Route from 'lucide-react-native/icons/route';
import { AlertTimeline } from '../../components/alerts/AlertTimeline';
import { Button, Card, Notice, PendingState, Section } from '../../components/common';
import { usePreferences } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useStores } from '../../hooks/useStores';
import type { ScreenNavigation } from '../../navigation/routes';

interface IncidentRecordProps {
  alert: Alert;
  timeline: AlertEvent[] | undefined;
  error: string | null;
  onRetry: () => void;
}

export const IncidentRecord = ({ alert, timeline, error, onRetry }: IncidentRecordProps) => {
  const navigation = useNavigation<ScreenNavigation>();
  const { timeMode } = usePreferences();
  const print = useAction(useStores().incidentExports.printReport);

  return (
    <>
      <Section title="Timeline">
        {timeline ? (
          <AlertTimeline events={timeline} timeMode={timeMode} />
        ) : (
          <Card>
            <PendingState subject="the timeline" error={error} onRetry={onRetry} />
          </Card>
        )}
      </Section>
      <Section title="Incident record">
        <Button
          variant="outline"
          icon={Route}
          label="Track around this alert"
          onPress={() => navigation.navigate('IncidentTrack', { alertId: alert.id })}
        />
        <Notice tone="error" message={print.error} />
        <Button
          variant="outline"
          icon={Printer}
          label="Print report"
          isBusy={print.isPending}
          onPress={() => print.run(alert)}
        />
      </Section>
    </>
  );
};
