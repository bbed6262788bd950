import { useIsFocused } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles';
import { AppText, Button, Notice } from '../common';

interface DialogProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  confirmLabel: string;
  onConfirm: () => void;
  /** Without it the dialog has one button, and Android's back button leaves it open. */
  onCancel?: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: string | null;
  children?: ReactNode;
}

/** A dialog above the whole app. */
export const AppDialog = ({
  title,
  message,
  icon: Icon,
  confirmLabel,
  onConfirm,
  onCancel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy = false,
  error = null,
  children,
}: DialogProps) => (
  <Modal
    aria-label={title}
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    onRequestClose={() => onCancel?.()}
  >
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <ScrollView contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
        <View style={styles.panel}>
          {Icon && (
            <View style={[styles.iconTile, isDestructive && styles.destructiveTile]}>
              <Icon size={28} color={colors.inverse} />
            </View>
          )}
          <AppText role="heading" variant="heading" color="inverse" align="center">
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color="inverseMuted" align="center">
              {message}
            </AppText>
          )}
          {children}
          <Notice tone="error" message={error} />
          <View style={styles.buttons}>
            <Button
              variant={isDestructive ? 'danger' : 'dialogPrimary'}
              label={confirmLabel}
              isBusy={isBusy}
              onPress={onConfirm}
            />
            {onCancel && (
              <Button variant="dialogSecondary" label={cancelLabel} onPress={onCancel} />
            )}
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  </Modal>
);

/** A screen's dialog. It hides while a tapped notification puts another screen in view. */
export const Dialog = (props: DialogProps) => useIsFocused() && <AppDialog {...props} />;

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.md,
  },
  panel: {
    width: '100%',
    maxWidth: 340,
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.dialog,
  },
  iconTile: {
    width: 56,
    height: 56,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    backgroundColor: colors.dialogPrimary,
  },
  destructiveTile: { backgroundColor: colors.error },
  buttons: { gap: spacing.xs, marginTop: spacing.xxs },
});
