import Ship from 'lucide-react-native/icons/ship';
import { StateMessage } from '../common';

export const VesselUnavailable = () => (
  <StateMessage
    icon={Ship}
    message="This vessel is not assigned to your account."
    hint="Ask an administrator if you need it."
  />
);
