import SearchX from 'lucide-react-native/icons/search-x';
import { StateMessage } from '../common';

export const NoMatchingVessel = () => (
  <StateMessage icon={SearchX} message="No vessel found." hint="Search by name, IMO or MMSI." />
);
