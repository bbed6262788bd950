import type { BridgeAlert } from '../../bridgeState';
import { AlertList } from '../components/AlertList';
import { Section } from '../components/Section';

export const AlertsSection = ({ alerts }: { alerts: BridgeAlert[] }) => (
  <Section title="Active alerts">
    {alerts.length > 0 ? (
      <AlertList alerts={alerts} />
    ) : (
      <p class="muted">No bridge or off-route alerts.</p>
    )}
  </Section>
);
