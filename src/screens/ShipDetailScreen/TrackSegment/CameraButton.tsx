import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Scan from 'lucide-react-native/icons/scan';
import Spline from 'lucide-react-native/icons/spline';
import { MapButton } from '../../../components/map';
import type { CameraSubject } from './useTrackView';

const BUTTONS = {
  vessel: { icon: LocateFixed, label: 'Zoom to vessel' },
  route: { icon: Scan, label: 'Fit to route' },
  track: { icon: Spline, label: 'Fit to track' },
};

interface CameraButtonProps {
  subject: CameraSubject;
  hasRoute: boolean;
  onChange: (subject: CameraSubject) => void;
}

/** Steps the camera from the track to the vessel's surroundings, the whole route, and back. */
export const CameraButton = ({ subject, hasRoute, onChange }: CameraButtonProps) => {
  const nextSubjects: Record<CameraSubject, CameraSubject> = {
    track: 'vessel',
    vessel: hasRoute ? 'route' : 'track',
    route: 'track',
  };
  const nextSubject = nextSubjects[subject];
  return <MapButton {...BUTTONS[nextSubject]} onPress={() => onChange(nextSubject)} />;
};
