import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../styles';
import { AppText } from '../AppText';
import { Button } from '../Button';

interface StateMessageProps {
  icon: LucideIcon;
  message: string;
  /** What the user can do next. */
  hint?: string;
  action?: { label: string; onPress: () => void };
}

/** Stands where content is missing: an empty list or a failed load. */
export const StateMessage = ({ icon: Icon, message, hint, action }: StateMessageProps) => (
  <View style={styles.container}>
    <Icon size={40} color={colors.outline} strokeWidth={1.5} />
    <AppText variant="subheading" align="center">
      {message}
    </AppText>
    {hint !== undefined && (
      <AppText variant="emphasis" color="muted" align="center">
        {hint}
      </AppText>
    )}
    {action && (
      <Button
        variant="outline"
        label={action.label}
        onPress={action.onPress}
        style={styles.action}
      />
    )}
  </View>
);

interface PendingStateProps {
  /** What is being loaded, as in "the weather". */
  subject: string;
  error: string | null;
  onRetry: () => void;
}

/** Stands for content that has not arrived: a spinner, or the error with a way to try again. */
export const PendingState = ({ subject, error, onRetry }: PendingStateProps) =>
  error === null ? (
    <View style={styles.container}>
      <ActivityIndicator aria-label={`Loading ${subject}`} size="large" color={colors.primary} />
      <AppText color="muted">Loading {subject}…</AppText>
    </View>
  ) : (
    <StateMessage
      icon={CloudOff}
      message={`Could not load ${subject}`}
      hint={error}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
  action: { marginTop: spacing.xs, paddingHorizontal: spacing.lg },
});
