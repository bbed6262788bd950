import { API_ROUTES, NoteSchema, type Alert } from '@headland/contract';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { ChatButton } from '../../components/chat/ChatButton';
import { AppText, Button, FooterBar } from '../../components/common';
import { DiscardGuard, TextField } from '../../components/forms';
import { Dialog } from '../../components/modals/Dialog';
import { useIsAcknowledgementQueued } from '../../hooks/useAlert';
import { useVessel } from '../../hooks/useFleet';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStores } from '../../hooks/useStores';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import type { ScreenNavigation } from '../../navigation/routes';
import type { AlertAction } from '../../stores/alerts/alertQueueStore';
import { layout } from '../../styles';
import { NO_CHAT_UNIT_REASON } from '../../utils/chatAvailability';

const ACTIONS = {
  acknowledgeAlert: {
    button: { label: 'Acknowledge', icon: Check },
    dialog: {
      title: 'Acknowledge this alert',
      message: 'Your colleagues will see that you have it. Nothing is silenced aboard.',
      confirmLabel: 'Acknowledge',
    },
    fieldLabel: 'Note (optional)',
    schema: v.object({ note: NoteSchema }),
  },
  addAlertNote: {
    button: { label: 'Add note', icon: NotebookPen },
    dialog: {
      title: 'Add a note',
      message: 'It joins the timeline and cannot be changed.',
      confirmLabel: 'Add note',
    },
    fieldLabel: 'Note',
    schema: v.pick(API_ROUTES.addAlertNote.body, ['note']),
  },
};

interface AlertActionsProps {
  alert: Alert;
}

export const AlertActions = ({ alert }: AlertActionsProps) => {
  const { id: alertId, vesselId } = alert;
  const navigation = useNavigation<ScreenNavigation>();
  const { submit } = useStores().alertQueue.getState();
  const hasNoChatUnit = useVessel(vesselId)?.chatCapable === false;
  const unreadCount = useUnreadCount(vesselId);
  const isQueued = useIsAcknowledgementQueued(alertId);

  // The open dialog keeps its action, even if a colleague acknowledges meanwhile.
  const [dialogRoute, setDialogRoute] = useState<AlertAction['route'] | null>(null);
  const route =
    dialogRoute ?? (alert.status === 'open' && !isQueued ? 'acknowledgeAlert' : 'addAlertNote');
  const action = ACTIONS[route];

  const form = useSchemaForm({
    schema: action.schema,
    defaultValues: { note: '' },
    onSubmit: async ({ note }) => {
      await submit({ route, alertId, note });
      setDialogRoute(null);
      form.reset();
    },
  });

  return (
    <FooterBar>
      <View style={layout.wrappingRow}>
        <ChatButton
          unreadCount={unreadCount}
          isDisabled={hasNoChatUnit}
          onPress={() => navigation.navigate('Chat', { vesselId }, { pop: true })}
          style={styles.chat}
        />
        <Button {...action.button} onPress={() => setDialogRoute(route)} style={styles.main} />
      </View>
      {hasNoChatUnit && (
        <AppText variant="caption" color="muted">
          {NO_CHAT_UNIT_REASON}
        </AppText>
      )}
      {dialogRoute && (
        <Dialog
          {...action.dialog}
          isBusy={form.isSubmitting}
          error={form.submitError}
          onConfirm={form.submit}
          onCancel={() => setDialogRoute(null)}
        >
          <AppText variant="label" color="inverse" align="center" numberOfLines={2}>
            {alert.vesselName}: {alert.text}
          </AppText>
          <TextField
            control={form.control}
            name="note"
            label={action.fieldLabel}
            isInverse
            multiline
          />
        </Dialog>
      )}
      <DiscardGuard hasUnsavedInput={form.isDirty} />
    </FooterBar>
  );
};

const styles = StyleSheet.create({
  chat: { flexGrow: 1 },
  main: { flexGrow: 2 },
});
