import { LIMITS, PasswordChangeSchema } from '@headland/contract';
import * as v from 'valibot';
import { FormBody, TextField } from '../../components/forms';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStores } from '../../hooks/useStores';

const PasswordFormSchema = v.pipe(
  v.object({ ...PasswordChangeSchema.entries, confirmation: v.string() }),
  v.forward(
    v.check(values => values.confirmation === values.newPassword, 'The two passwords differ.'),
    ['confirmation'],
  ),
);

export const usePasswordForm = () => {
  const { changePassword } = useStores().account.getState();
  return useSchemaForm({
    schema: PasswordFormSchema,
    defaultValues: { currentPassword: '', newPassword: '', confirmation: '' },
    onSubmit: ({ confirmation, ...change }) => changePassword(change),
    errorFields: { wrongPassword: 'currentPassword' },
  });
};

interface PasswordFieldsProps {
  form: ReturnType<typeof usePasswordForm>;
  currentLabel: string;
  isInverse?: boolean;
}

export const PasswordFields = ({ form, currentLabel, isInverse }: PasswordFieldsProps) => {
  const fieldProps = { control: form.control, isPassword: true, isInverse };
  return (
    <FormBody submitLabel="Change password" form={form} isInverse={isInverse}>
      <TextField
        {...fieldProps}
        name="currentPassword"
        label={currentLabel}
        autoComplete="current-password"
      />
      <TextField
        {...fieldProps}
        name="newPassword"
        label="New password"
        hint={`At least ${LIMITS.passwordMinLength} characters.`}
        autoComplete="new-password"
      />
      <TextField
        {...fieldProps}
        name="confirmation"
        label="Type it again"
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
    </FormBody>
  );
};
