import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useStore } from 'zustand';
import { PermissionExplainer } from '../../components/modals/PermissionExplainer';
import { useAppStateSync } from '../../hooks/useAppStateSync';
import { useStores } from '../../hooks/useStores';
import { useNotificationRouting } from '../helpers/useNotificationRouting';
import type { TabParams } from '../routes';
import { BannerLayout } from './BannerLayout';
import { FleetTabBar } from './FleetTabBar';
import { AlertsTabStack, MapTabStack, SettingsTabStack, ShipsTabStack } from './TabStacks';

const Tabs = createBottomTabNavigator<TabParams>();

export const FleetTabs = () => {
  const { push } = useStores();
  const { requestPermission, postponePermission } = push.getState();
  const needsExplainer = useStore(
    push,
    state => state.access?.isPermitted === false && state.promptStage === 'unexplained',
  );
  useNotificationRouting();
  useAppStateSync();

  return (
    <BannerLayout>
      <Tabs.Navigator
        tabBar={props => <FleetTabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="MapTab" component={MapTabStack} />
        <Tabs.Screen name="ShipsTab" component={ShipsTabStack} />
        <Tabs.Screen name="AlertsTab" component={AlertsTabStack} />
        <Tabs.Screen name="SettingsTab" component={SettingsTabStack} />
      </Tabs.Navigator>
      {needsExplainer && (
        <PermissionExplainer
          onContinue={() => void requestPermission()}
          onPostpone={postponePermission}
        />
      )}
    </BannerLayout>
  );
};
