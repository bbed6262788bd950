import { AppText, BrandPage, Button } from '../../components/common';
import { useSession } from '../../hooks/useStores';
import { PasswordFields, usePasswordForm } from './PasswordFields';

/** Stands before the tabs until a one-time password is replaced. */
export const FirstPasswordScreen = () => {
  const signOut = useSession(state => state.signOut);
  const form = usePasswordForm();
  return (
    <BrandPage>
      <AppText role="heading" variant="title" color="inverse" align="center">
        Choose your password
      </AppText>
      <PasswordFields form={form} currentLabel="One-time password" isInverse />
      <Button label="Sign out" onPress={() => void signOut()} />
    </BrandPage>
  );
};
