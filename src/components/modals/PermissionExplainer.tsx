import BellRing from 'lucide-react-native/icons/bell-ring';
import { AppDialog } from './Dialog';

interface PermissionExplainerProps {
  onContinue: () => void;
  onPostpone: () => void;
}

export const PermissionExplainer = ({ onContinue, onPostpone }: PermissionExplainerProps) => (
  <AppDialog
    icon={BellRing}
    title="Let Headland wake you"
    message="Notifications reach you when a ship raises an emergency, leaves its route, falls silent or writes to you, even while the app is closed. Your phone will ask you to allow them."
    confirmLabel="Continue"
    onConfirm={onContinue}
    cancelLabel="Not now"
    onCancel={onPostpone}
  />
);
