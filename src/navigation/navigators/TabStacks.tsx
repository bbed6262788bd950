import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { useUser } from '../../hooks/useAccount';
import { AddColleagueScreen } from '../../screens/AddColleagueScreen';
import { AlertInboxScreen } from '../../screens/AlertInboxScreen';
import { AlertScreen } from '../../screens/AlertScreen';
import { ChangeLogScreen } from '../../screens/ChangeLogScreen';
import { ChangePasswordScreen } from '../../screens/ChangePasswordScreen';
import { ChatScreen } from '../../screens/ChatScreen';
import { ColleagueScreen } from '../../screens/ColleagueScreen';
import { FleetMapScreen } from '../../screens/FleetMapScreen';
import { IncidentTrackScreen } from '../../screens/IncidentTrackScreen';
import { MapCreditsScreen } from '../../screens/MapCreditsScreen';
import { MembershipScreen } from '../../screens/MembershipScreen';
import { PeopleScreen } from '../../screens/PeopleScreen';
import { SettingsHomeScreen } from '../../screens/SettingsHomeScreen';
import { ShipDetailScreen } from '../../screens/ShipDetailScreen';
import { ShipListScreen } from '../../screens/ShipListScreen';
import { AddVesselScreen, EditVesselScreen } from '../../screens/VesselFormScreen';
import { VesselsScreen } from '../../screens/VesselsScreen';
import type { ScreenParams } from '../routes';

const Stack = createStackNavigator<ScreenParams>();

const STACK_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

const getVesselId = ({ params }: { params: { vesselId: string } }) => params.vesselId;
const getAlertId = ({ params }: { params: { alertId: string } }) => params.alertId;

/** A stack that starts with `children` and leads to the screens of a vessel and its alerts. */
const VesselStack = ({ children }: { children: ReactNode }) => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    {children}
    <Stack.Screen name="ShipDetail" component={ShipDetailScreen} getId={getVesselId} />
    <Stack.Screen name="Chat" component={ChatScreen} getId={getVesselId} />
    <Stack.Screen name="Alert" component={AlertScreen} getId={getAlertId} />
    <Stack.Screen name="IncidentTrack" component={IncidentTrackScreen} getId={getAlertId} />
  </Stack.Navigator>
);

export const MapTabStack = () => (
  <VesselStack>
    <Stack.Screen name="FleetMap" component={FleetMapScreen} />
  </VesselStack>
);

export const ShipsTabStack = () => (
  <VesselStack>
    <Stack.Screen name="ShipList" component={ShipListScreen} />
  </VesselStack>
);

export const AlertsTabStack = () => (
  <VesselStack>
    <Stack.Screen name="AlertInbox" component={AlertInboxScreen} />
  </VesselStack>
);

export const SettingsTabStack = () => {
  const { role } = useUser();
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SettingsHome" component={SettingsHomeScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="MapCredits" component={MapCreditsScreen} />
      {role === 'admin' && (
        <Stack.Group>
          <Stack.Screen name="People" component={PeopleScreen} />
          <Stack.Screen name="Colleague" component={ColleagueScreen} />
          <Stack.Screen name="AddColleague" component={AddColleagueScreen} />
          <Stack.Screen name="Membership" component={MembershipScreen} />
          <Stack.Screen name="Vessels" component={VesselsScreen} />
          <Stack.Screen name="AddVessel" component={AddVesselScreen} />
          <Stack.Screen name="EditVessel" component={EditVesselScreen} />
          <Stack.Screen name="ChangeLog" component={ChangeLogScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
};
