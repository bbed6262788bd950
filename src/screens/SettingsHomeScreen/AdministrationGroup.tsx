import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Ship from 'lucide-react-native/icons/ship';
import Users from 'lucide-react-native/icons/users';
import { AppText, MenuGroup, MenuRow } from '../../components/common';
import { useRoster } from '../../hooks/useRoster';
import type { ScreenNavigation } from '../../navigation/routes';
import { isUnwatched } from '../../utils/roster';
import { formatCount } from '../../utils/units';

export const AdministrationGroup = () => {
  const navigation = useNavigation<ScreenNavigation>();
  const unwatchedCount = useRoster().roster?.vessels.filter(isUnwatched).length ?? 0;

  return (
    <MenuGroup title="Administration">
      <MenuRow
        icon={ListChecks}
        label="Fleet Membership"
        status="Choose who sees which vessels"
        onPress={() => navigation.navigate('People', { purpose: 'membership' })}
      />
      <MenuRow
        icon={Users}
        label="People"
        status="Accounts, roles and passwords"
        onPress={() => navigation.navigate('People', { purpose: 'accounts' })}
      />
      <MenuRow
        icon={Ship}
        label="Vessels"
        status="Particulars, silence limits and unit keys"
        onPress={() => navigation.navigate('Vessels')}
      >
        {unwatchedCount > 0 && (
          <AppText variant="captionStrong" color="error">
            Nobody would be woken for {formatCount(unwatchedCount, 'vessel')}
          </AppText>
        )}
      </MenuRow>
      <MenuRow
        icon={ScrollText}
        label="Change log"
        status="Who changed what"
        onPress={() => navigation.navigate('ChangeLog')}
      />
    </MenuGroup>
  );
};
