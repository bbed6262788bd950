import { useMemo, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { EmergencyStrip } from '../../components/alerts/EmergencyStrip';
import { OfflineBanner } from '../../components/fleet/OfflineBanner';
import { usePreferences } from '../../hooks/useAccount';
import { useEmergencies } from '../../hooks/useAlertList';
import { useIsOffline } from '../../hooks/useConnection';
import { useNow } from '../../hooks/useNow';
import { useStores } from '../../hooks/useStores';
import { colors, layout } from '../../styles';
import { useOpenTarget } from '../helpers/useNotificationRouting';

interface BannerLayoutProps {
  children: ReactNode;
}

/** Puts the emergency strip and the offline banner above every screen. */
export const BannerLayout = ({ children }: BannerLayoutProps) => {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [emergency, ...otherEmergencies] = useEmergencies('open');
  const isOffline = useIsOffline();
  const lastLoadMs = useStore(useStores().connection, state => state.lastLoadMs);
  const { timeMode } = usePreferences();
  const nowMs = useNow();
  const openTarget = useOpenTarget();

  const hasBanner = emergency !== undefined || isOffline;
  const remainingInsets = useMemo(
    () => ({ top: hasBanner ? 0 : top, right: 0, bottom, left: 0 }),
    [hasBanner, top, bottom],
  );

  return (
    <View style={[layout.fill, { paddingLeft: left, paddingRight: right }]}>
      {hasBanner && (
        <View
          style={{ height: top, backgroundColor: emergency ? colors.error : colors.warningTint }}
        >
          <StatusBar barStyle={emergency ? 'light-content' : 'dark-content'} />
        </View>
      )}
      {emergency && (
        <EmergencyStrip
          alert={emergency}
          otherCount={otherEmergencies.length}
          onPress={() =>
            openTarget({ kind: 'alert', alertId: emergency.id, vesselId: emergency.vesselId })
          }
        />
      )}
      {isOffline && <OfflineBanner lastLoadMs={lastLoadMs} nowMs={nowMs} timeMode={timeMode} />}
      <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
};
