import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import MapIcon from 'lucide-react-native/icons/map';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { version } from '../../../app.json';
import {
  AppText,
  MenuGroup,
  MenuRow,
  Notice,
  ScreenStatusBar,
  ScrollPage,
} from '../../components/common';
import { useUser } from '../../hooks/useAccount';
import { useSettingsHints } from '../../hooks/useSettingsHints';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { layout } from '../../styles';
import { AccountGroup } from './AccountGroup';
import { AdministrationGroup } from './AdministrationGroup';
import { DisplayGroup } from './DisplayGroup';
import { NotificationGroup } from './NotificationGroup';

export const SettingsHomeScreen = ({ navigation }: ScreenProps<'SettingsHome'>) => {
  const { top } = useSafeAreaInsets();
  const { systemSheets } = useStores();
  const user = useUser();
  const hints = useSettingsHints();

  return (
    <View style={[layout.fill, { paddingTop: top }]}>
      <ScreenStatusBar barStyle="dark-content" />
      <ScrollPage>
        <View>
          <AppText role="heading" variant="title">
            Settings
          </AppText>
          <AppText color="muted">
            {user.displayName} · {user.orgName}
          </AppText>
        </View>
        {hints.map(hint => (
          <Notice key={hint.message} tone="warning" {...hint} />
        ))}
        <NotificationGroup />
        <DisplayGroup />
        {user.role === 'admin' && <AdministrationGroup />}
        <AccountGroup />
        <MenuGroup title="About">
          <MenuRow
            icon={Info}
            label="Version"
            trailing={<AppText color="muted">{version}</AppText>}
          />
          <MenuRow
            icon={MapIcon}
            label="Map credits"
            onPress={() => navigation.navigate('MapCredits')}
          />
          <MenuRow icon={FileText} label="Licences" onPress={() => systemSheets.showLicences()} />
        </MenuGroup>
      </ScrollPage>
    </View>
  );
};
