import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { VesselRow } from '../../components/fleet/VesselRow';
import { usePreferences } from '../../hooks/useAccount';
import { useAlertFlags } from '../../hooks/useFleet';
import { useFocusedNow, useFocusedStore } from '../../hooks/useFocusedStore';
import { useStores } from '../../hooks/useStores';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import type { ScreenNavigation } from '../../navigation/routes';

interface ShipListItemProps {
  vesselId: string;
}

/** Subscribes to one vessel, so that a position update renders only its row. */
export const ShipListItem = memo(({ vesselId }: ShipListItemProps) => {
  const navigation = useNavigation<ScreenNavigation>();
  const vessel = useFocusedStore(useStores().fleet, state => state.vesselsById.get(vesselId));
  const flags = useAlertFlags(vesselId);
  const unreadCount = useUnreadCount(vesselId);
  const preferences = usePreferences();
  const nowMs = useFocusedNow();
  return (
    vessel && (
      <VesselRow
        vessel={vessel}
        flags={flags}
        unreadCount={unreadCount}
        nowMs={nowMs}
        preferences={preferences}
        onPress={() => navigation.navigate('ShipDetail', { vesselId })}
      />
    )
  );
});
