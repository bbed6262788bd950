import { NewUserSchema, type RouteResponse } from '@headland/contract';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { Button, HeaderBand, Notice, ScrollPage } from '../../components/common';
import { ChoiceField, DiscardGuard, FormBody, TextField } from '../../components/forms';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { ROLE_CHOICES } from '../../utils/roster';
import { OneTimePasswordCard } from '../shared/SecretCards';

export const AddColleagueScreen = ({ navigation }: ScreenProps<'AddColleague'>) => {
  const { addUser } = useStores().roster.getState();
  const [added, setAdded] = useState<RouteResponse<'addUser'> | null>(null);
  const form = useSchemaForm({
    schema: NewUserSchema,
    defaultValues: { displayName: '', email: '', role: 'operator' },
    onSubmit: async user => setAdded(await addUser(user)),
    errorFields: { duplicateEmail: 'email' },
  });

  return (
    <>
      <HeaderBand title="Add a colleague" onBack={() => navigation.goBack()} />
      {added ? (
        <ScrollPage>
          <Notice
            tone="success"
            message={`${added.user.displayName} is added.`}
            detail="They see no vessels until you assign some."
          />
          <OneTimePasswordCard password={added.oneTimePassword} />
          <Button
            label="Assign vessels"
            onPress={() => navigation.navigate('Membership', { userId: added.user.id })}
          />
        </ScrollPage>
      ) : (
        <ScrollPage>
          <FormBody submitLabel="Add colleague" form={form}>
            <TextField
              control={form.control}
              name="displayName"
              label="Name"
              autoCapitalize="words"
            />
            <TextField
              control={form.control}
              name="email"
              label="E-mail"
              inputMode="email"
              autoCapitalize="none"
            />
            <Controller
              control={form.control}
              name="role"
              render={({ field: { value, onChange } }) => (
                <ChoiceField
                  label="Role"
                  choices={ROLE_CHOICES}
                  value={value}
                  onChange={onChange}
                />
              )}
            />
          </FormBody>
        </ScrollPage>
      )}
      <DiscardGuard hasUnsavedInput={form.isDirty && !added} />
    </>
  );
};
