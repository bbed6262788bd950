import { CredentialsSchema } from '@headland/contract';
import { AppText, BrandPage, Notice } from '../../components/common';
import { FormBody, TextField } from '../../components/forms';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSession } from '../../hooks/useStores';
import { SESSION_END_MESSAGES } from '../../stores/errorMessage';
import { ProductSummary } from './ProductSummary';

export const SignInScreen = () => {
  const signIn = useSession(state => state.signIn);
  const endReason = useSession(state => state.endReason);
  const form = useSchemaForm({
    schema: CredentialsSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: signIn,
  });

  return (
    <BrandPage>
      <ProductSummary />
      <FormBody submitLabel="Sign in" form={form} isInverse>
        <TextField
          control={form.control}
          name="email"
          label="E-mail"
          isInverse
          inputMode="email"
          autoCapitalize="none"
          autoComplete="username"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <TextField
          control={form.control}
          name="password"
          label="Password"
          isInverse
          isPassword
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
        <Notice tone="error" message={endReason && SESSION_END_MESSAGES[endReason]} />
      </FormBody>
      <AppText color="inverseMuted" align="center">
        Forgot your password? Your administrator can reset it.
      </AppText>
    </BrandPage>
  );
};
