import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import Ship from 'lucide-react-native/icons/ship';
import { StyleSheet, View } from 'react-native';
import { CountDot, Touchable } from '../../components/common';
import { useAlertCounts } from '../../hooks/useAlertList';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import { useSettingsHints } from '../../hooks/useSettingsHints';
import { useTotalUnreadCount } from '../../hooks/useUnreadCount';
import { colors, radii, sizes, type ColorName } from '../../styles';
import { formatCount } from '../../utils/units';
import type { TabName } from '../routes';

interface Tab {
  label: string;
  icon: LucideIcon;
  badge?: { value: number | '!'; fill: ColorName; description: string };
}

const useTabs = (): Record<string, Tab> => {
  const openCount = useAlertCounts()?.open ?? 0;
  const unreadCount = useTotalUnreadCount();
  const hasHints = useSettingsHints().length > 0;
  return {
    MapTab: { label: 'Fleet Map', icon: MapIcon },
    ShipsTab: {
      label: 'Ship List',
      icon: Ship,
      badge: {
        value: unreadCount,
        fill: 'secondary',
        description: formatCount(unreadCount, 'unread message'),
      },
    },
    AlertsTab: {
      label: 'Alert Inbox',
      icon: Bell,
      badge: { value: openCount, fill: 'error', description: `${openCount} open` },
    },
    SettingsTab: {
      label: 'Settings',
      icon: Settings,
      badge: { value: hasHints ? '!' : 0, fill: 'warningDark', description: 'has a warning' },
    },
  } satisfies Record<TabName, Tab>;
};

interface TabButtonProps extends Tab {
  isActive: boolean;
  onPress: () => void;
}

const TabButton = ({ label, icon: Icon, badge, isActive, onPress }: TabButtonProps) => (
  <Touchable
    role="tab"
    aria-label={badge?.value ? `${label}, ${badge.description}` : label}
    aria-selected={isActive}
    onPress={onPress}
    style={styles.tab}
  >
    <View style={[styles.disc, isActive && styles.activeDisc]}>
      <Icon size={sizes.icon} color={isActive ? colors.inverse : colors.ink} />
      {badge && <CountDot value={badge.value} fill={badge.fill} />}
    </View>
  </Touchable>
);

export const FleetTabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const tabs = useTabs();
  const isKeyboardOpen = useIsKeyboardOpen();

  return isKeyboardOpen ? null : (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const tab = tabs[route.name];
        const handlePress = () => {
          // The active tab's stack answers this event by returning to its first screen.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(route.name);
        };
        return (
          tab && (
            <TabButton
              key={route.key}
              {...tab}
              isActive={index === state.index}
              onPress={handlePress}
            />
          )
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    maxWidth: sizes.contentMaxWidth / 4,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: sizes.disc,
    height: sizes.disc,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  activeDisc: { backgroundColor: colors.primary },
});
