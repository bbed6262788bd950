import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { BrandPage } from '../../components/common';
import { useUser } from '../../hooks/useAccount';
import { useSession, UserStoresContext } from '../../hooks/useStores';
import { FirstPasswordScreen } from '../../screens/ChangePasswordScreen';
import { SignInScreen } from '../../screens/SignInScreen';
import { colors } from '../../styles';
import { FleetTabs } from './FleetTabs';

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};

const SignedInApp = () =>
  useUser().mustChangePassword ? (
    <FirstPasswordScreen />
  ) : (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <FleetTabs />
    </NavigationContainer>
  );

/** Chooses between the launch page, sign-in and the tabs. No navigation state outlives a session. */
export const SessionGate = () => {
  const isRestoring = useSession(state => state.isRestoring);
  const stores = useSession(state => state.stores);

  if (stores) {
    return (
      <UserStoresContext value={stores}>
        <SignedInApp />
      </UserStoresContext>
    );
  }
  return isRestoring ? <BrandPage /> : <SignInScreen />;
};
