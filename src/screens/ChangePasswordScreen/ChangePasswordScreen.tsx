import CircleCheck from 'lucide-react-native/icons/circle-check';
import { HeaderBand, ScrollPage, StateMessage } from '../../components/common';
import { DiscardGuard } from '../../components/forms';
import type { ScreenProps } from '../../navigation/routes';
import { PasswordFields, usePasswordForm } from './PasswordFields';

export const ChangePasswordScreen = ({ navigation }: ScreenProps<'ChangePassword'>) => {
  const form = usePasswordForm();
  const goBack = () => navigation.goBack();
  return (
    <>
      <HeaderBand title="Change password" onBack={goBack} />
      <ScrollPage>
        {form.isSubmitted ? (
          <StateMessage
            icon={CircleCheck}
            message="Your password is changed."
            hint="Your other phones are signed out. Sign in on them again to receive alerts there."
            action={{ label: 'Done', onPress: goBack }}
          />
        ) : (
          <PasswordFields form={form} currentLabel="Current password" />
        )}
      </ScrollPage>
      <DiscardGuard hasUnsavedInput={form.isDirty && !form.isSubmitted} />
    </>
  );
};
