import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

/** Every screen of the tabs' stacks, with its parameters. */
export type ScreenParams = {
  FleetMap: undefined;
  ShipList: undefined;
  AlertInbox: undefined;
  SettingsHome: undefined;
  ShipDetail: { vesselId: string };
  Alert: { alertId: string };
  IncidentTrack: { alertId: string };
  Chat: { vesselId: string };
  ChangePassword: undefined;
  MapCredits: undefined;
  People: { purpose: 'accounts' | 'membership' };
  Colleague: { userId: string };
  AddColleague: undefined;
  Membership: { userId: string };
  Vessels: undefined;
  AddVessel: undefined;
  EditVessel: { vesselId: string };
  ChangeLog: undefined;
};

export type ScreenProps<Name extends keyof ScreenParams> = StackScreenProps<ScreenParams, Name>;
export type ScreenNavigation = StackNavigationProp<ScreenParams>;

export type TabName = 'MapTab' | 'ShipsTab' | 'AlertsTab' | 'SettingsTab';
export type TabParams = Record<TabName, NavigatorScreenParams<ScreenParams> | undefined>;
