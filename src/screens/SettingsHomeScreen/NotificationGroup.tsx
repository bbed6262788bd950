import { AlertTypeSchema, NOTIFY_PREFERENCE, type AlertType } from '@headland/contract';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';
import { MenuGroup, MenuRow, Notice, SwitchRow } from '../../components/common';
import { Dialog } from '../../components/modals/Dialog';
import { usePreferences } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useStores } from '../../hooks/useStores';

const TOGGLES: Record<AlertType, { label: string; status: string }> = {
  emergency: { label: 'Emergencies', status: 'Repeats every 5 minutes until acknowledged' },
  crossTrack: { label: 'Off-route alerts', status: 'A vessel leaves its planned route' },
  bam: { label: 'Bridge alerts', status: 'Alerts from the equipment on the bridge' },
  silent: { label: 'Silent vessels', status: 'A vessel stops sending data' },
};

export const NotificationGroup = () => {
  const { account, push } = useStores();
  const preferences = usePreferences();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isTestSent, setIsTestSent] = useState(false);
  const update = useAction(account.getState().updatePreferences);
  const test = useAction(async () => {
    setIsTestSent(false);
    await push.getState().sendTestNotification();
    setIsTestSent(true);
  });

  const handleToggle = (type: AlertType, isOn: boolean) => {
    if (type === 'emergency' && !isOn) {
      setIsConfirming(true);
    } else {
      update.run({ [NOTIFY_PREFERENCE[type]]: isOn });
    }
  };

  return (
    <MenuGroup title="Notifications">
      {AlertTypeSchema.options.map(type => (
        <SwitchRow
          key={type}
          {...TOGGLES[type]}
          value={preferences[NOTIFY_PREFERENCE[type]]}
          onChange={isOn => handleToggle(type, isOn)}
        />
      ))}
      <Notice tone="error" message={update.error && `Not saved. ${update.error}`} />
      <MenuRow
        icon={BellRing}
        label="Send a test notification"
        trailing={null}
        onPress={test.run}
      />
      <Notice tone="error" message={test.error} />
      {isTestSent && <Notice tone="success" message="Sent. It should ring on this phone now." />}
      {isConfirming && (
        <Dialog
          icon={BellOff}
          title="Turn off emergency notifications?"
          message="None of your phones will wake you when a vessel raises an emergency."
          confirmLabel="Turn off"
          isDestructive
          onConfirm={() => {
            setIsConfirming(false);
            update.run({ notifyEmergency: false });
          }}
          cancelLabel="Keep on"
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </MenuGroup>
  );
};
