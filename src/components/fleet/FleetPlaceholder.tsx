import Ship from 'lucide-react-native/icons/ship';
import { PendingState, StateMessage } from '../common';

interface FleetPlaceholderProps {
  status: 'loading' | 'unreachable' | 'empty';
  onRetry: () => void;
}

export const FleetPlaceholder = ({ status, onRetry }: FleetPlaceholderProps) =>
  status === 'empty' ? (
    <StateMessage
      icon={Ship}
      message="No vessels assigned to your account."
      hint="An administrator assigns them in Settings, under Fleet Membership."
    />
  ) : (
    <PendingState
      subject="your fleet"
      error={status === 'unreachable' ? 'Check your connection. Headland keeps trying.' : null}
      onRetry={onRetry}
    />
  );
