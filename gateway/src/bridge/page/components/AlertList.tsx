import { ALERT_TYPE_LABELS } from '@headland/contract';
import type { BridgeAlert } from '../../bridgeState';
import { formatDateTime } from '../format';
import { submitCommand } from '../hooks/useForm';
import { Badge } from './Badge';
import { DeliveryStatus } from './DeliveryStatus';
import { DialogButton } from './DialogButton';

const SEVERITY_LABELS = { alarm: 'Alarm', warning: 'Warning', caution: 'Caution' };

const AlertRow = ({ alert }: { alert: BridgeAlert }) => {
  const { code, type, severity, text } = alert;
  const noun = type === 'emergency' ? 'emergency' : 'alert';
  return (
    <li class="row">
      <div class="details">
        <p class="strong">{text}</p>
        <p class="caption">
          <Badge
            tone={severity}
            label={type === 'bam' ? SEVERITY_LABELS[severity] : ALERT_TYPE_LABELS[type]}
          />
          <span>{formatDateTime(alert.raisedAt)}</span>
          <DeliveryStatus delivery={alert.delivery} />
        </p>
      </div>
      {type !== 'crossTrack' && (
        <DialogButton
          label="Clear"
          title={`Clear this ${noun}?`}
          confirmLabel={`Clear ${noun}`}
          onConfirm={() => submitCommand('clearAlert', { code })}
          renderContent={() => (
            <p>Shore will be told that “{text}” is over. The bridge’s equipment is not affected.</p>
          )}
        />
      )}
    </li>
  );
};

export const AlertList = ({ alerts }: { alerts: BridgeAlert[] }) => (
  <ul class="rows">
    {alerts.map(alert => (
      <AlertRow key={alert.code} alert={alert} />
    ))}
  </ul>
);
