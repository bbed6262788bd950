import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { IconButton } from '../../components/common';
import { useRefresh } from '../../hooks/useConnection';

/** Does what pull-to-refresh does, for users who cannot make the gesture. */
export const RefreshButton = () => {
  const { refresh, isRefreshing } = useRefresh();
  return (
    <IconButton
      icon={RefreshCw}
      label="Refresh"
      color="inverse"
      isBusy={isRefreshing}
      onPress={refresh}
    />
  );
};
