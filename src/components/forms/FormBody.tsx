import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import { Button, Notice } from '../common';

interface FormBodyProps {
  submitLabel: string;
  form: { submit: () => void; isSubmitting: boolean; submitError: string | null };
  /** Set on a blue ground. */
  isInverse?: boolean;
  children: ReactNode;
}

/** Lays out a form's fields, the reason for a failed submission, and the submit button. */
export const FormBody = ({ submitLabel, form, isInverse = false, children }: FormBodyProps) => (
  <View style={styles.form}>
    {children}
    <Notice tone="error" message={form.submitError} />
    <Button
      variant={isInverse ? 'secondary' : 'primary'}
      label={submitLabel}
      isBusy={form.isSubmitting}
      onPress={form.submit}
      style={styles.submit}
    />
  </View>
);

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  submit: { marginTop: spacing.xs, paddingVertical: spacing.md },
});
