import { useStore } from 'zustand';
import { formatAgreementWarning } from '../utils/agreement';
import { useUser } from './useAccount';
import { useNowSelector } from './useNow';
import { useStores } from './useStores';

interface SettingsHint {
  message: string;
  detail: string;
  action?: { label: string; onPress: () => void };
}

const usePushHint = (): SettingsHint | null => {
  const push = useStore(useStores().push);

  if (push.access?.isPermitted === false) {
    return {
      message: 'Notifications are off for Headland.',
      detail: 'Alerts still show in the app, but this phone will not wake you.',
      // The system shows its own prompt once. After that only its settings can allow it.
      action:
        push.promptStage === 'requested'
          ? { label: 'Open system settings', onPress: () => void push.openNotificationSettings() }
          : { label: 'Allow notifications', onPress: () => void push.requestPermission() },
    };
  }
  if (push.registration === 'failed') {
    return {
      message: 'This phone is not registered for notifications.',
      detail: 'It may not wake you until it is.',
      action: { label: 'Try again', onPress: () => void push.syncRegistration() },
    };
  }
  if (push.registration === 'undeliverable') {
    return {
      message: 'The fleet service cannot notify iPhones.',
      detail:
        'Alerts show only while Headland is open. Ask the service’s operator to turn them on.',
    };
  }
  if (push.access?.isBatteryRestricted) {
    return {
      message: 'Battery saving can delay alerts.',
      detail: 'Let Headland use the battery without limits, so that it stays connected at night.',
      action: { label: 'Open battery settings', onPress: () => void push.openBatterySettings() },
    };
  }
  return null;
};

/** Lists what could keep this phone from waking its user. */
export const useSettingsHints = (): SettingsHint[] => {
  const { agreementValidUntil } = useUser();
  const warning = useNowSelector(nowMs => formatAgreementWarning(agreementValidUntil, nowMs));
  const agreementHint = warning
    ? { message: warning, detail: 'Renew it on the fleet service to keep receiving alerts.' }
    : null;
  return [usePushHint(), agreementHint].filter(hint => hint !== null);
};
